import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type Product = {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
  trialPeriod?: string;
};

export type NativeTransaction = {
  /** The App Store transaction id, or the Play purchase token. */
  id: string;
  isFinished: boolean;
  /** App Store only. */
  signedTransaction?: string;
  /** App Store only. */
  signedRenewalInfo?: string;
};

type PurchaseResult = {
  outcome: 'purchased' | 'already_owned' | 'pending' | 'cancelled' | 'refused';
  /** Set when `outcome` is `purchased`. */
  transaction?: NativeTransaction;
};

/** StoreKit 2 and Google Play Billing. services/billing/StoreClient.ts documents each method. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<Product[]>;
  purchaseProduct(
    productId: string,
    accountToken: string,
  ): Promise<PurchaseResult>;
  getTransactions(productIds: string[]): Promise<NativeTransaction[]>;
  syncTransactions(): Promise<boolean>;
  finishTransaction(transactionId: string): Promise<void>;
  readonly onTransactionsChange: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling =
  TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
