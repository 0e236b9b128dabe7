import { createScoredSession } from 'dev/seed/sessions';
import { startBillingServer } from 'dev/testing/billing/startBillingServer';
import { APP_STORE_REFUND } from 'dev/testing/billing/storePayloads';
import { createAccountToken } from 'domain/billing';
import { hasProFields } from 'domain/feedback';

// Recorded yesterday, one day after the time of APP_STORE_REFUND.
const SESSION = createScoredSession({ id: 'a', date: '2027-01-13' });
const NO_ACCESS = { hasDetail: false, canReplay: false };

let server;
let alice;

beforeEach(async () => {
  server = await startBillingServer();
  alice = await server.addSubscriber('alice', [SESSION]);
});
afterEach(() => server.close());

async function readAccess() {
  const { feedback } = await alice.call('getFeedback', { sessionId: 'a' });
  const { status } = await alice.call('createDownloadUrl', { sessionId: 'a' });
  return {
    hasDetail: hasProFields(feedback),
    canReplay: status !== 'pro_required',
  };
}

describe('the detail and replay of an earlier session', () => {
  it('are unlocked by a verified purchase', async () => {
    await alice.sendReceipt(await server.signReceipt());

    expect(await readAccess()).toEqual({ hasDetail: true, canReplay: true });
  });

  it("stay locked with another account's purchase", async () => {
    await alice.sendReceipt(
      await server.signReceipt({ appAccountToken: createAccountToken('bob') }),
    );

    expect(await readAccess()).toEqual(NO_ACCESS);
  });

  it('are locked again by a refund from before the session', async () => {
    await alice.sendReceipt(await server.signReceipt());

    await alice.sendReceipt(await server.signReceipt(APP_STORE_REFUND));

    expect(await readAccess()).toEqual(NO_ACCESS);
  });
});
