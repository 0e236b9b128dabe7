import { createTestAccount } from 'dev/seed/testAccounts';

import { matchSampleRecordings } from './sampleSessions';

const { feedback, sessions } = matchSampleRecordings(createTestAccount('pro'));

it('gives the newest three sessions the feedback of a sample', () => {
  expect(feedback.map(({ sessionId }) => sessionId)).toEqual([
    'session-2027-01-11',
    'session-2027-01-12',
    'session-2027-01-13',
  ]);
});

it('keeps a session in agreement with the feedback of its sample', () => {
  const { durationSec, fillerTotal, scores } = feedback.at(-1);

  expect(sessions.at(-1)).toMatchObject({ durationSec, fillerTotal, scores });
});
