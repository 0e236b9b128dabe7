import { getDailyContentKey } from './dailyContent';

it('keys content by month and day', () => {
  expect(getDailyContentKey('2027-01-14')).toBe('01-14');
});

it('uses the entry of 29 August on 29 February', () => {
  expect(getDailyContentKey('2028-02-29')).toBe('08-29');
});
