import { createFailedSession, createQueuedSession } from 'dev/seed/sessions';

import { selectSessionPhase } from './sessionPhase';

describe('selectSessionPhase', () => {
  const onlineState = {
    user: { aiConsentAt: 1 },
    isOnline: true,
    isServerUnreachable: false,
  };

  it.each([
    ['uploading', 'online', {}],
    ['offline', 'without a connection', { isOnline: false }],
    [
      'offline',
      'while the server is unreachable',
      { isServerUnreachable: true },
    ],
    ['consent_required', 'without consent', { user: { aiConsentAt: null } }],
  ])(
    'returns %s for a queued session %s',
    (expectedPhase, _description, changes) => {
      expect(
        selectSessionPhase(
          { ...onlineState, ...changes },
          createQueuedSession(),
        ),
      ).toBe(expectedPhase);
    },
  );

  it.each([
    ['rejected', 'no_speech'],
    ['unscored', 'quota_exceeded'],
    ['failed', 'ai_unavailable'],
  ])('returns %s for the failure %s', (expectedPhase, reason) => {
    expect(selectSessionPhase(onlineState, createFailedSession(reason))).toBe(
      expectedPhase,
    );
  });
});
