import { act, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createSpunDraw } from 'dev/seed/sessions';
import { openScreen } from 'dev/testing/billing/openScreen';
import { renderApp } from 'dev/testing/renderApp';

const SUCCESS_TITLE = 'Welcome to Spoke Pro';

let services;
let user;

beforeEach(async () => {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  ({ services, user } = await renderApp({ account: createSeedAccount() }));
});

const openPaywall = (params = {}) => openScreen('Paywall', params);

async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function startTrial(outcome, params) {
  await openPaywall(params);
  services.billing.setOutcome(outcome);
  await pressButton('Start free trial');
}

describe('the offer', () => {
  it('leads with the feature that was pressed', async () => {
    await openPaywall({ feature: 'trends' });

    const [firstBenefit] = screen.getAllByText(/Weekly trends|strongest lines/);
    expect(
      screen.getByRole('heading', {
        name: 'Watch every score grow, week by week',
      }),
    ).toBeVisible();
    expect(firstBenefit).toHaveTextContent('Weekly trends for all five scores');
  });

  it('shows a loading state until the store responds', async () => {
    services.billing.setOutcome('stalled');

    await openPaywall();

    expect(
      screen.getByRole('progressbar', { name: 'Loading plans' }),
    ).toBeVisible();
  });

  it('selects the annual plan first', async () => {
    await openPaywall();

    expect(
      screen.getByRole('radio', { name: 'Annual, £59.99 a year, 7 days free' }),
    ).toBeChecked();
  });

  it('states the trial length, the later price and how to cancel', async () => {
    await openPaywall();

    expect(
      screen.getByText('Free for 7 days, then £59.99 a year.'),
    ).toBeVisible();
    expect(
      screen.getByText('Auto-renews until you cancel in the App Store.'),
    ).toBeVisible();
  });

  it('names Google Play on Android', async () => {
    services.device.platform = 'android';

    await openPaywall();

    expect(screen.getByText(/cancel in Google Play/)).toBeVisible();
  });

  it('offers no trial to a store account that has had one', async () => {
    services.billing.setStatus('expired');

    await openPaywall();

    expect(screen.getByText('£59.99 a year, starting today.')).toBeVisible();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  it('loads the plans on retry after the store was unreachable', async () => {
    services.billing.setOutcome('unreachable');
    await openPaywall();
    services.billing.setOutcome('purchased');

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it.each([
    ['Terms', 'terms'],
    ['Privacy', 'privacy'],
  ])('opens the %s link', async (name, document) => {
    Linking.openURL.mockResolvedValue();
    await openPaywall();

    await user.press(screen.getByRole('link', { name }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      services.legalUrls[document],
    );
  });
});

describe('a purchase', () => {
  it('confirms a trial with its end date', async () => {
    await startTrial('purchased');

    expect(screen.getByText('Free until 21 Jan')).toBeVisible();
  });

  it('buys the selected plan', async () => {
    await openPaywall();

    await user.press(screen.getByRole('radio', { name: /Monthly/ }));
    await pressButton('Subscribe');

    expect(screen.getByText('Renews on 13 Feb')).toBeVisible();
  });

  it('returns to the pressed feature, unlocked', async () => {
    await pressButton('Spin the wheel');
    await pressButton('Get every challenge with Pro');

    await pressButton('Start free trial');
    await pressButton('Back to my challenge');

    expect(screen.getByRole('button', { name: 'Spin' })).toBeVisible();
    expect(screen.queryByText('Get every challenge with Pro')).toBeNull();
  });

  it('continues to its destination', async () => {
    const { date, challengeId } = createSpunDraw();
    const destination = { name: 'Record', params: { date, challengeId } };
    await startTrial('purchased', { feature: 'extraPractice', destination });

    await pressButton('Keep practising');

    expect(
      await screen.findByRole('button', { name: 'Start recording' }),
    ).toBeVisible();
  });

  it('blocks a second purchase and a restore while it runs', async () => {
    await startTrial('stalled');

    expect(screen.getByRole('button', { name: 'Confirming…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('returns to the offer without a message when it is cancelled', async () => {
    await startTrial('cancelled');

    expect(
      screen.getByRole('button', { name: 'Start free trial' }),
    ).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['refused', /That didn't go through/],
    ['unreachable', /Can't reach the App Store/],
  ])('explains the outcome %s', async (outcome, message) => {
    await startTrial(outcome);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it.each(['refused', 'unreachable'])(
    'allows a retry when %s',
    async outcome => {
      await startTrial(outcome);

      expect(
        screen.getByRole('button', { name: 'Start free trial' }),
      ).toBeEnabled();
    },
  );

  it('unlocks Pro when it is approved later', async () => {
    await startTrial('pending');
    await screen.findByText('Waiting for approval');

    await act(async () => services.billing.approvePendingPurchase());

    expect(await screen.findByText(SUCCESS_TITLE)).toBeVisible();
  });

  it('is confirmed on retry without a second payment', async () => {
    services.api.validateStoreTransaction.fail();
    await startTrial('purchased');
    services.api.validateStoreTransaction.restore();
    services.billing.setOutcome('refused');

    await pressButton('Try again');

    expect(screen.getByText(SUCCESS_TITLE)).toBeVisible();
  });
});

describe('Restore', () => {
  it('returns to the pressed feature, unlocked', async () => {
    services.billing.setStatus('active');
    await pressButton('Spin the wheel');
    await pressButton('Get every challenge with Pro');

    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Spin' })).toBeVisible();
    expect(screen.queryByText('Get every challenge with Pro')).toBeNull();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
  });

  it('does not navigate when it completes after the Paywall was closed', async () => {
    services.billing.setStatus('active');
    await openPaywall();
    services.billing.setOutcome('stalled');
    await pressButton('Restore');
    await pressButton('Close');
    await pressButton('Spin the wheel');

    await act(async () => services.billing.setOutcome('purchased'));
    await screen.findByText('Spoke Pro is restored');

    expect(screen.getByRole('button', { name: 'Spin' })).toBeVisible();
  });
});
