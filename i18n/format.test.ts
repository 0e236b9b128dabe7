import {
  formatDate,
  formatDuration,
  formatRelativeDay,
  formatSignedChange,
} from './format';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [9, '0:09'],
    [59.9, '0:59'],
    [94, '1:34'],
    [180, '3:00'],
    [-1, '0:00'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it.each([
    ['full', 'Thursday 14 January'],
    ['dayMonth', '14 Jan'],
    ['dayMonthYear', '14 Jan 2027'],
    ['weekdayShort', 'Thu'],
  ])('formats the %s style as "%s"', (style, expectedText) => {
    expect(formatDate('2027-01-14', style)).toBe(expectedText);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-14', 'Today'],
    ['2027-01-13', 'Yesterday'],
    ['2027-01-12', '12 Jan'],
    ['2027-01-15', '15 Jan'],
    ['2026-12-07', '7 Dec 2026'],
  ])('formats %s as "%s" on 14 January 2027', (date, expectedText) => {
    expect(formatRelativeDay(date, '2027-01-14')).toBe(expectedText);
  });

  it('formats an earlier date in the given style', () => {
    expect(formatRelativeDay('2027-01-12', '2027-01-14', 'weekdayShort')).toBe(
      'Tue',
    );
  });
});

describe('formatSignedChange', () => {
  it.each([
    [3, '+3'],
    [-1, '−1'],
    [0, '±0'],
  ])('formats %d as %s', (change, expectedText) => {
    expect(formatSignedChange(change)).toBe(expectedText);
  });
});
