import { listReminderTimes } from './reminderTimes';

function listFirstTimes(isoNow, draws = {}) {
  return listReminderTimes({
    reminderTime: '08:30',
    timeZone: 'Europe/London',
    now: Date.parse(isoNow),
    draws,
  })
    .slice(0, 2)
    .map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(0, 16));
}

it('starts today when the time is still to come', () => {
  expect(listFirstTimes('2027-01-14T08:00:00Z')[0]).toBe('2027-01-14T08:30');
});

it('starts tomorrow when the time has passed', () => {
  expect(listFirstTimes('2027-01-14T08:30:00Z')[0]).toBe('2027-01-15T08:30');
});

it('skips a completed day', () => {
  expect(
    listFirstTimes('2027-01-14T08:00:00Z', {
      '2027-01-14': { completed: true },
    })[0],
  ).toBe('2027-01-15T08:30');
});

it('keeps the wall-clock time when daylight saving starts', () => {
  expect(listFirstTimes('2027-03-27T08:00:00Z')).toEqual([
    '2027-03-27T08:30',
    '2027-03-28T07:30',
  ]);
});

it('keeps the wall-clock time when daylight saving ends', () => {
  expect(listFirstTimes('2027-10-30T06:00:00Z')).toEqual([
    '2027-10-30T07:30',
    '2027-10-31T08:30',
  ]);
});
