import { Platform } from 'react-native';

import { APP_IDENTIFIER } from 'domain/billing';
import { NativeBilling, type NativeTransaction } from 'specs/NativeBilling';

import type { StoreClient, StoreTransaction } from './StoreClient';

const APP_STORE_MANAGE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_MANAGE_URL = `https://play.google.com/store/account/subscriptions?package=${APP_IDENTIFIER}`;

function toStoreTransaction({
  id,
  isFinished,
  signedTransaction,
  signedRenewalInfo,
}: NativeTransaction): StoreTransaction {
  return {
    id,
    isFinished,
    receipt: signedTransaction
      ? {
          store: 'app_store',
          signedTransaction,
          signedRenewalInfo: signedRenewalInfo ?? null,
        }
      : { store: 'play', purchaseToken: id },
  };
}

export function createNativeStoreClient(): StoreClient {
  return {
    manageUrl: Platform.OS === 'ios' ? APP_STORE_MANAGE_URL : PLAY_MANAGE_URL,
    getProducts: productIds => NativeBilling.getProducts(productIds),
    async purchaseProduct(productId, accountToken) {
      const { outcome, transaction } = await NativeBilling.purchaseProduct(
        productId,
        accountToken,
      );
      return {
        outcome,
        transaction: transaction && toStoreTransaction(transaction),
      };
    },
    async getTransactions(productIds) {
      const transactions = await NativeBilling.getTransactions(productIds);
      return transactions.map(toStoreTransaction);
    },
    syncTransactions: () => NativeBilling.syncTransactions(),
    finishTransaction: id => NativeBilling.finishTransaction(id),
    subscribeToChanges(listener) {
      const subscription = NativeBilling.onTransactionsChange(listener);
      return () => subscription.remove();
    },
  };
}
