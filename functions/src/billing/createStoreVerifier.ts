import {
  type AppStoreOptions,
  verifyAppStoreNotification,
} from './appStore/verifyAppStoreNotification';
import { verifyAppStoreReceipt } from './appStore/verifyAppStoreReceipt';
import { type PlayOptions, verifyPlayReceipt } from './play/verifyPlayReceipt';
import type { StoreVerifier } from './StoreVerifier';

export function createStoreVerifier(options: {
  appStore: AppStoreOptions;
  play: PlayOptions;
}): StoreVerifier {
  const { appStore, play } = options;
  return {
    verifyReceipt: receipt =>
      receipt.store === 'play'
        ? verifyPlayReceipt(receipt.purchaseToken, play)
        : verifyAppStoreReceipt(receipt, appStore.rootFingerprint),
    verifyAppStoreNotification: signedPayload =>
      verifyAppStoreNotification(signedPayload, appStore),
  };
}
