import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

const EMULATOR_MESSAGE = 'Transaction is invalid or closed';

/**
 * The SDK retries a transaction that Firestore closed under contention, and recognises
 * it by Firestore's message. The emulator's message differs, so this marks it as ABORTED.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (operation, options) =>
    runTransaction(async transaction => {
      try {
        return await operation(transaction);
      } catch (error) {
        throw String(error).includes(EMULATOR_MESSAGE)
          ? Object.assign(new Error(EMULATOR_MESSAGE), {
              code: GrpcStatus.ABORTED,
            })
          : error;
      }
    }, options);
}
