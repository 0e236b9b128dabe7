import { mock } from 'node:test';

import {
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

/** Counts the reads of this process during `operation` as Firestore bills them: an empty query is one read. */
export async function countDocumentReads(
  operation: () => Promise<unknown>,
): Promise<number> {
  // DocumentReference.get delegates to Firestore.getAll.
  const spies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  await operation().finally(() => mock.reset());

  const results = await Promise.all(
    spies.flatMap<unknown>(spy => spy.mock.calls.map(call => call.result)),
  );
  return results
    .flat()
    .map(result =>
      result instanceof QuerySnapshot ? Math.max(1, result.size) : 1,
    )
    .reduce((sum, readCount) => sum + readCount, 0);
}
