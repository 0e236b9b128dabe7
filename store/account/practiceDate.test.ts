import { flushPromises, launchSignedInPhone } from 'dev/testing/launchPhone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function recordAtTimes(isoTimes) {
  const phone = await launchSignedInPhone();
  for (const isoTime of isoTimes) {
    await phone.setTime(isoTime);
    await phone.recordSession();
  }
  return phone;
}

it('returns the existing draw for a second spin on one date', async () => {
  const phone = await launchSignedInPhone();
  const firstDraw = await phone.spinWheel();
  phone.services.clock.advanceBy(60_000);
  expect(await phone.spinWheel()).toEqual(firstDraw);
});

it('dates a session by its draw for a spin at 23:58 and a stop at 00:02', async () => {
  const phone = await launchSignedInPhone();
  await phone.setTime('2027-01-14T23:58:00Z');
  const draft = await phone.startRecording();
  await phone.setTime('2027-01-15T00:02:00Z');
  await phone.actions.saveRecording(draft, 120);
  expect(phone.getSession(draft.sessionId).date).toBe('2027-01-14');
  expect(phone.getState().streak.lastDate).toBe('2027-01-14');
});

it('changes today at midnight while the app is open', async () => {
  const phone = await launchSignedInPhone();
  phone.services.clock.setNow(Date.parse('2027-01-15T00:00:00Z'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.getState().today).toBe('2027-01-15');
});

describe.each([
  ['1 h', '2027-01-14T23:30:00Z'],
  ['8 h', '2027-01-14T16:30:00Z'],
])('when the clock moves back %s across midnight', (_offset, earlierTime) => {
  it('makes no second draw', async () => {
    const phone = await recordAtTimes(['2027-01-15T00:30:00Z']);
    await phone.setTime(earlierTime);
    await phone.spinWheel();
    expect(Object.keys(phone.getState().draws)).toEqual(['2027-01-15']);
  });

  it('keeps the streak', async () => {
    const phone = await recordAtTimes([
      '2027-01-14T10:00:00Z',
      '2027-01-15T00:30:00Z',
    ]);
    await phone.setTime(earlierTime);
    expect(phone.getState().streak.current).toBe(2);
  });
});

it('keeps the date of a draw after travelling west across midnight', async () => {
  const phone = await recordAtTimes(['2027-01-15T02:00:00Z']);
  phone.services.device.setTimeZone('America/Los_Angeles');
  await phone.setTime('2027-01-15T03:00:00Z');
  expect(phone.getState().today).toBe('2027-01-15');
});

it('stores a changed time zone on foreground', async () => {
  const phone = await launchSignedInPhone();
  phone.services.device.setTimeZone('Asia/Tokyo');
  phone.services.device.setForeground(true);
  expect(phone.getState().user.timezone).toBe('Asia/Tokyo');
});

it.each([
  [
    'the start of daylight saving',
    ['2027-03-27T23:50:00Z', '2027-03-28T12:00:00Z', '2027-03-28T23:10:00Z'],
  ],
  [
    'the end of daylight saving',
    ['2027-10-29T23:10:00Z', '2027-10-31T23:50:00Z', '2027-11-01T00:10:00Z'],
  ],
  [
    '29 February',
    ['2028-02-28T10:00:00Z', '2028-02-29T10:00:00Z', '2028-03-01T10:00:00Z'],
  ],
])(
  'counts three consecutive days across %s',
  async (_description, isoTimes) => {
    const phone = await recordAtTimes(isoTimes);
    expect(phone.getState().streak.current).toBe(3);
  },
);

describe('the streak', () => {
  it('counts a session that is still queued', async () => {
    const phone = await launchSignedInPhone();
    await phone.setOnline(false);
    await phone.recordSession();
    expect(phone.getState().streak.current).toBe(1);
  });

  it('counts a session whose scoring failed', async () => {
    const phone = await launchSignedInPhone();
    phone.services.server.setAnalysisOutcome('scoring_failed');
    await phone.recordSession();
    expect(phone.getState().streak.current).toBe(1);
  });

  it('counts a deleted session', async () => {
    const phone = await launchSignedInPhone();
    await phone.actions.deleteSession(await phone.recordSession());
    await flushPromises();
    expect(phone.getState().streak.current).toBe(1);
  });

  it.each(['no_speech', 'invalid_media', 'invalid_duration'])(
    'does not count a recording rejected as %s, after a sync either',
    async reason => {
      const phone = await launchSignedInPhone();
      phone.services.server.setAnalysisOutcome(reason);
      await phone.recordSession();
      await phone.actions.syncNow();
      expect(phone.getState().streak.current).toBe(0);
    },
  );
});
