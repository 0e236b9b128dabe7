import type { Receipt } from 'domain/billing';

export interface StoreProduct {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
  /** An ISO 8601 period. Set only when the store account is eligible for a free trial. */
  trialPeriod?: string;
}

export interface StoreTransaction {
  id: string;
  isFinished: boolean;
  receipt: Receipt;
}

export interface StorePurchaseResult {
  outcome: 'purchased' | 'already_owned' | 'pending' | 'cancelled' | 'refused';
  /** Set when `outcome` is `purchased`. */
  transaction?: StoreTransaction;
}

/** The App Store or Google Play. A method rejects when the store cannot be reached. */
export interface StoreClient {
  manageUrl: string;
  /** Omits the products that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(
    productId: string,
    accountToken: string,
  ): Promise<StorePurchaseResult>;
  /** Returns the current and the unfinished transactions. */
  getTransactions(productIds: string[]): Promise<StoreTransaction[]>;
  /** Downloads the store account's transactions. Resolves to false when the user cancels. */
  syncTransactions(): Promise<boolean>;
  /** Finishes an App Store transaction or acknowledges a Play purchase. */
  finishTransaction(transactionId: string): Promise<void>;
  subscribeToChanges(listener: () => void): () => void;
}
