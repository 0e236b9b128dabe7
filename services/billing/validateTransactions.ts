import type { Api } from '../api/Api';
import type { BillingResult } from './Billing';
import type { StoreClient, StoreTransaction } from './StoreClient';

export interface BillingDependencies {
  api: Api;
  storeClient: StoreClient;
}

async function validateTransaction(
  { api, storeClient }: BillingDependencies,
  { id, isFinished, receipt }: StoreTransaction,
  isRestore: boolean,
): Promise<BillingResult> {
  const response = await api
    .call('validateStoreTransaction', { receipt, isRestore })
    .catch(() => ({ status: 'server_unreachable' as const }));

  const isRecorded =
    response.status === 'verified' || response.status === 'other_account';
  if (isRecorded && !isFinished) {
    // On failure the store keeps the transaction unfinished, so the next call retries it.
    await storeClient.finishTransaction(id).catch(() => {});
  }
  return response.status === 'verified'
    ? {
        status: response.subscription.proStatus,
        subscription: response.subscription,
      }
    : response;
}

function combineResults(results: BillingResult[]): BillingResult {
  // Each response covers all purchases of the account, so the last one is current.
  const current = results.filter(result => result.subscription).pop();
  if (current?.status === 'trial' || current?.status === 'active') {
    return current;
  }
  // A transaction that is not recorded yet may still give Pro.
  const unresolved = results.find(
    ({ status }) => status === 'server_unreachable' || status === 'pending',
  );
  return unresolved ?? current ?? results[0] ?? { status: 'none' };
}

/** Sends each transaction to the server, and finishes it only once it is recorded there. */
export async function validateTransactions(
  dependencies: BillingDependencies,
  transactions: StoreTransaction[],
  { isRestore }: { isRestore: boolean },
): Promise<BillingResult> {
  const results: BillingResult[] = [];
  for (const transaction of transactions) {
    results.push(
      await validateTransaction(dependencies, transaction, isRestore),
    );
  }
  return combineResults(results);
}
