import { selectNotice } from './billingNotice';

describe('selectNotice', () => {
  it.each([
    ['purchase', 'expired', 'refused'],
    ['restore', 'expired', 'nothingToRestore'],
    ['purchase', 'other_account', 'otherAccount'],
    ['restore', 'other_account', 'nothingToRestore'],
    ['purchase', 'server_unreachable', 'unconfirmed'],
    ['restore', 'server_unreachable', 'serverUnreachable'],
    ['purchase', 'store_unreachable', 'storeUnreachable'],
    ['confirm', 'store_unreachable', 'unconfirmed'],
    ['purchase', 'invalid', 'invalid'],
    ['restore', 'cancelled', null],
  ])('maps a %s with status %s to %s', (action, status, expectedNotice) => {
    expect(selectNotice(action, status)).toBe(expectedNotice);
  });
});
