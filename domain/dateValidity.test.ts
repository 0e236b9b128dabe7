import { isValidPracticeDate } from './dateValidity';

const ACCOUNT_CREATED_AT = Date.parse('2027-01-10T00:30:00Z');
const NOW = Date.parse('2027-01-20T23:30:00Z');

describe('isValidPracticeDate', () => {
  it.each([
    ['refuses two days before the account was created', '2027-01-08', false],
    ['accepts the day before the account was created', '2027-01-09', true],
    ['accepts 14 days after the server date', '2027-02-03', true],
    ['refuses 15 days after the server date', '2027-02-04', false],
  ])('%s', (_title, date, expectedValidity) => {
    expect(isValidPracticeDate(date, ACCOUNT_CREATED_AT, NOW)).toBe(
      expectedValidity,
    );
  });
});
