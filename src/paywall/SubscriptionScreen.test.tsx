import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { openScreen } from 'dev/testing/billing/openScreen';
import { renderApp } from 'dev/testing/renderApp';

const ACTIVE = {
  proStatus: 'active',
  proExpiresAt: Date.parse('2027-12-03T12:00:00Z'),
  proWillRenew: true,
};

async function renderSubscription(user = {}) {
  const app = await renderApp({ account: createSeedAccount({ user }) });
  await openScreen('Subscription', undefined);
  return app;
}

describe('SubscriptionScreen', () => {
  it.each([
    ['the free plan', 'One scored session a day', {}],
    ['a trial', 'Free until 3 Dec', { ...ACTIVE, proStatus: 'trial' }],
    ['an active subscription', 'Renews on 3 Dec', ACTIVE],
    [
      'a cancelled subscription',
      'Yours until 3 Dec',
      { ...ACTIVE, proWillRenew: false },
    ],
    [
      'a subscription past its expiry',
      'Pro ended on 3 Dec 2026',
      { ...ACTIVE, proExpiresAt: Date.parse('2026-12-03T12:00:00Z') },
    ],
    [
      'a renewal at 00:30 local time',
      'Renews on 2 Jul',
      { ...ACTIVE, proExpiresAt: Date.parse('2027-07-01T23:30:00Z') },
    ],
  ])('describes %s as "%s"', async (_, name, subscription) => {
    await renderSubscription(subscription);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  it('opens the Paywall for a free user', async () => {
    const { user } = await renderSubscription();

    await user.press(screen.getByRole('button', { name: 'See Pro plans' }));

    expect(
      await screen.findByRole('button', { name: 'Start free trial' }),
    ).toBeVisible();
  });

  it("opens the store's page to manage the subscription", async () => {
    Linking.openURL.mockResolvedValue();
    const { services, user } = await renderSubscription(ACTIVE);

    await user.press(
      screen.getByRole('link', { name: 'Manage in the App Store' }),
    );

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      services.billing.manageUrl,
    );
  });

  it("says when the store's page cannot be opened", async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    const { user } = await renderSubscription(ACTIVE);

    await user.press(
      screen.getByRole('link', { name: 'Manage in the App Store' }),
    );

    expect(
      await screen.findByText("We couldn't open that page."),
    ).toBeOnTheScreen();
  });

  it('shows a restored subscription', async () => {
    const { services, user } = await renderSubscription();
    services.billing.setStatus('active');

    await user.press(screen.getByRole('button', { name: 'Restore purchases' }));

    expect(screen.getByText('Renews on 14 Jan 2028')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    const { user } = await renderSubscription();

    await user.press(screen.getByRole('button', { name: 'Restore purchases' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
  });
});
