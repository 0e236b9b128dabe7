import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
} from 'dev/seed/sessions';
import { launchSignedInPhone } from 'dev/testing/launchPhone';

import {
  selectPendingUploadCount,
  selectRecordingAccess,
  selectSessionPhase,
  selectSessionsOfDate,
} from './selectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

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

it('selects the sessions of one date, newest first', () => {
  const sessions = {
    a: createScoredSession({ id: 'a', date: '2027-01-13', createdAt: 1 }),
    b: createScoredSession({ id: 'b', date: '2027-01-14' }),
    c: createScoredSession({ id: 'c', date: '2027-01-13', createdAt: 2 }),
    d: createScoredSession({ id: 'd', date: '2027-01-12' }),
  };
  expect(
    selectSessionsOfDate({ sessions }, '2027-01-13').map(({ id }) => id),
  ).toEqual(['c', 'a']);
});

it('requires Pro for a recording after the scored session of the date is deleted', async () => {
  const phone = await launchSignedInPhone();
  await phone.actions.deleteSession(await phone.recordSession());
  expect(
    selectRecordingAccess(phone.getState(), {
      date: '2027-01-14',
      isPro: false,
    }),
  ).toBe('pro_required');
});

it('counts only unfinished recordings as pending uploads', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordSession({ mediaKind: 'video' });
  await phone.setOnline(false);
  await phone.recordSession();
  expect(selectPendingUploadCount(phone.getState())).toBe(1);
});

it('does not count a recording whose file is lost as a pending upload', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  await phone.recordSession();
  phone.services.fileSystem.files.clear();
  await phone.setOnline(true);
  expect(selectPendingUploadCount(phone.getState())).toBe(0);
});
