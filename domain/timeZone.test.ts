import { timeZoneSchema, toInstant, toWallClock } from './timeZone';

it.each([
  ['America/Los_Angeles', '2027-01-13', '16:00'],
  ['Europe/London', '2027-01-14', '00:00'],
  ['Asia/Kathmandu', '2027-01-14', '05:45'],
])('converts midnight UTC to the wall clock of %s', (timeZone, date, time) => {
  expect(toWallClock(Date.parse('2027-01-14T00:00:00Z'), timeZone)).toEqual({
    date,
    time,
  });
});

it.each([
  ['a winter time', '2027-03-13', '08:30', '2027-03-13T13:30:00Z'],
  [
    'a time on the first day of daylight saving',
    '2027-03-14',
    '08:30',
    '2027-03-14T12:30:00Z',
  ],
  [
    'a skipped time to one hour later',
    '2027-03-14',
    '02:30',
    '2027-03-14T07:30:00Z',
  ],
  [
    'a repeated time to its first occurrence',
    '2027-11-07',
    '01:30',
    '2027-11-07T05:30:00Z',
  ],
])('resolves %s', (_description, date, time, expectedTime) => {
  expect(toInstant(date, time, 'America/New_York')).toBe(
    Date.parse(expectedTime),
  );
});

it('reads the hour 24 of Hermes on Android as the first hour of the day', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValueOnce(() => '01/14/2027, 24:30');

  expect(toWallClock(Date.parse('2027-01-14T00:30:00Z'), 'UTC')).toEqual({
    date: '2027-01-14',
    time: '00:30',
  });
});

it('rejects an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('Mars/Olympus').success).toBe(false);
});
