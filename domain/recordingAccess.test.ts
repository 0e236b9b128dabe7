import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
} from 'dev/seed/sessions';

import { getRecordingAccess } from './recordingAccess';

const FIRST_FREE_RECORDING = {
  isPro: false,
  sessions: [],
  deletedScoreCount: 0,
};

it.each([
  ['allowed', 'the first recording', {}],
  ['pro_required', 'a second recording', { sessions: [createScoredSession()] }],
  [
    'pro_required',
    'a recording beside a queued one',
    { sessions: [createQueuedSession()] },
  ],
  [
    'pro_required',
    'a recording after a deleted score',
    { deletedScoreCount: 1 },
  ],
  [
    'allowed',
    'a recording after a failed one',
    { sessions: [createFailedSession('no_speech')] },
  ],
  [
    'allowed',
    'a retake of a queued session',
    { sessions: [createQueuedSession({ id: 'a' })], replacedSessionId: 'a' },
  ],
  ['allowed', 'the 20th Pro recording', { isPro: true, deletedScoreCount: 19 }],
  [
    'limit_reached',
    'the 21st Pro recording',
    { isPro: true, deletedScoreCount: 20 },
  ],
])('returns %s for %s', (expectedAccess, _description, changes) => {
  expect(getRecordingAccess({ ...FIRST_FREE_RECORDING, ...changes })).toBe(
    expectedAccess,
  );
});
