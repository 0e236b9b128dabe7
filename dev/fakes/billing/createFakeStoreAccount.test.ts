import { MS_PER_DAY } from 'domain/calendar';

import { createFakeAuth } from '../createFakeAuth';
import { createFakeClock, DEFAULT_NOW } from '../createFakeClock';
import { createFakeStoreAccount } from './createFakeStoreAccount';
import { verifyFakeReceipt } from './fakeReceipt';

function getPeriodAfter(dayCount, status, planId) {
  const clock = createFakeClock();
  const account = createFakeStoreAccount(createFakeAuth(), clock);
  account.startPeriod(status, planId, null);
  clock.advanceBy(dayCount * MS_PER_DAY);
  const [{ receipt }] = account.getTransactions();
  return verifyFakeReceipt(receipt).purchase.period;
}

it('renews an ended trial as a paid year', () => {
  expect(getPeriodAfter(7, 'trial', 'annual')).toMatchObject({
    isTrial: false,
    expiresAt: DEFAULT_NOW + 372 * MS_PER_DAY,
  });
});

it('does not renew a cancelled subscription', () => {
  expect(getPeriodAfter(31, 'cancelled', 'monthly').expiresAt).toBe(
    DEFAULT_NOW + 30 * MS_PER_DAY,
  );
});
