import { createFakeServices } from 'dev/fakes/createFakeServices';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import { createSeedAccount, DEFAULT_UID } from 'dev/seed/createSeedAccount';
import { flushPromises, launchPhone } from 'dev/testing/launchPhone';

let services;
let billing;
let validation;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  billing = services.billing;
  validation = services.api.validateStoreTransaction;
  await signInToAccount(services, createSeedAccount());
  // A sync would also deliver the subscription.
  services.api.syncAccount.hold();
  billing.setOutcome('pending');
  await billing.purchase('monthly', DEFAULT_UID);
});

describe('startSubscriptionRefresh', () => {
  it('records a purchase that completed while the app was closed', async () => {
    billing.approvePendingPurchase();

    const phone = await launchPhone(services);

    expect(phone.getState().user.proStatus).toBe('active');
  });

  it('records a purchase that is approved while the app is open', async () => {
    const phone = await launchPhone(services);

    billing.approvePendingPurchase();
    await flushPromises();

    expect(phone.getState().user.proStatus).toBe('active');
  });

  it('records an expiry that the store reports', async () => {
    billing.approvePendingPurchase();
    const phone = await launchPhone(services);

    billing.setStatus('expired');
    await flushPromises();

    expect(phone.getState().user.proStatus).toBe('expired');
  });

  it('sends the current purchase again on foreground', async () => {
    billing.approvePendingPurchase();
    await launchPhone(services);

    services.device.setForeground(true);
    await flushPromises();

    expect(validation.requests).toHaveLength(2);
  });

  it('records the purchase on reconnect after an offline launch', async () => {
    billing.approvePendingPurchase();
    services.connectivity.setOnline(false);
    const phone = await launchPhone(services);

    await phone.setOnline(true);

    expect(phone.getState().user.proStatus).toBe('active');
  });

  it('retries after the server was unreachable', async () => {
    billing.approvePendingPurchase();
    validation.fail();
    const phone = await launchPhone(services);

    validation.restore();
    await jest.advanceTimersByTimeAsync(4000);

    expect(phone.getState().user.proStatus).toBe('active');
  });

  it("does not take another account's purchase at launch", async () => {
    billing.setStatus('active');

    const phone = await launchPhone(services);

    expect(phone.getState().user.proStatus).toBe('none');
  });

  it('sends no request when the store account has no purchase', async () => {
    await launchPhone(services);

    expect(validation.requests).toEqual([]);
  });

  it('sends no request after sign-out', async () => {
    const phone = await launchPhone(services);
    await phone.app.actions.signOut();

    billing.approvePendingPurchase();
    await flushPromises();

    expect(validation.requests).toEqual([]);
  });
});
