import { createHash } from 'node:crypto';

/** Returns a document id that does not reveal the store's identifiers. */
export function createPurchaseId(...identifiers: string[]): string {
  return createHash('sha256').update(identifiers.join(':')).digest('hex');
}
