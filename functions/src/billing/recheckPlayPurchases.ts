import { getRootReferences } from '../firestore/references';
import { runTasks } from '../firestore/runTasks';
import type { ServerServices } from '../ServerServices';
import type { Purchase } from './purchase';
import { recordReceipt } from './recordReceipt';

async function recheckPurchase(
  services: ServerServices,
  { playToken }: Purchase,
): Promise<void> {
  if (playToken === null) {
    return;
  }
  const result = await services.storeVerifier.verifyReceipt({
    store: 'play',
    purchaseToken: playToken,
  });
  if (result.status === 'verified') {
    await recordReceipt(services, result);
  }
}

/** Records the renewals, holds and refunds of Play subscribers, earliest expiry first. */
export function recheckPlayPurchases(services: ServerServices): Promise<void> {
  const { purchases } = getRootReferences(services.firestore);
  return runTasks(
    purchases
      .where('recheckUntil', '>', services.clock.now())
      .orderBy('recheckUntil'),
    snapshot => recheckPurchase(services, snapshot.data().purchase),
  );
}
