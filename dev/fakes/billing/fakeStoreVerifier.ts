import type { StoreVerifier } from 'functions/src/billing/StoreVerifier';

import { verifyFakeReceipt } from './fakeReceipt';

/** Accepts the receipts of dev/fakeBilling.ts and nothing else. */
export const fakeStoreVerifier: StoreVerifier = {
  verifyReceipt: async receipt => verifyFakeReceipt(receipt),
  verifyAppStoreNotification: async () => ({ status: 'ignored' }),
};
