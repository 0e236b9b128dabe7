import type { StoreOutcome } from 'dev/fakeBilling';
import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';

import {
  defineScreenshot,
  type ScreenshotContext,
} from '../harness/defineScreenshot';
import { pressButton } from '../harness/pageSteps';

function openSubscriptionLink(): void {
  window.history.replaceState(null, '', '/subscription');
}

function setOutcome(
  { services }: ScreenshotContext,
  outcome: StoreOutcome,
): Promise<void> {
  return services.evaluate(
    ({ billing }, value) => billing.setOutcome(value),
    outcome,
  );
}

async function openPaywall({ page }: ScreenshotContext): Promise<void> {
  await pressButton(page, 'See Pro plans');
  await page.getByRole('link', { name: 'Terms' }).waitFor();
}

async function startTrial(
  context: ScreenshotContext,
  outcome: StoreOutcome,
): Promise<void> {
  await openPaywall(context);
  await setOutcome(context, outcome);
  await pressButton(context.page, 'Start free trial');
}

function definePaywallState(
  name: string,
  expectedText: string,
  runSteps: (context: ScreenshotContext) => Promise<void>,
): void {
  defineScreenshot(`paywall/${name}`, {
    account: createSeedAccount(),
    configure: openSubscriptionLink,
    async steps(context) {
      await runSteps(context);
      await context.page.getByText(expectedText).waitFor();
    },
  });
}

definePaywallState('loading', 'Loading plans', async context => {
  await setOutcome(context, 'stalled');
  await openPaywall(context);
});

definePaywallState('with-trial', 'Start free trial', openPaywall);

definePaywallState('without-trial', 'Save 49%', async context => {
  await context.services.evaluate(({ billing }) =>
    billing.setStatus('expired'),
  );
  await openPaywall(context);
});

definePaywallState('purchasing', 'Confirming…', context =>
  startTrial(context, 'stalled'),
);

definePaywallState('awaiting-approval', 'Waiting for approval', context =>
  startTrial(context, 'pending'),
);

definePaywallState('refused', "That didn't go through", context =>
  startTrial(context, 'refused'),
);

definePaywallState('success', 'Welcome to Spoke Pro', context =>
  startTrial(context, 'purchased'),
);

definePaywallState('store-unreachable', "Can't reach", async context => {
  await setOutcome(context, 'unreachable');
  await openPaywall(context);
});

definePaywallState(
  'nothing-to-restore',
  'Nothing to restore',
  async context => {
    await openPaywall(context);
    await pressButton(context.page, 'Restore');
  },
);

definePaywallState('unconfirmed', 'Almost there', async context => {
  await context.services.evaluate(({ api }) =>
    api.validateStoreTransaction.fail(),
  );
  await startTrial(context, 'purchased');
});

defineScreenshot('paywall/from-locked-feature', {
  account: createSeedAccount(),
  async steps({ page }) {
    await pressButton(page, 'Spin the wheel');
    await pressButton(page, 'Get every challenge with Pro');
    await page.getByRole('radio', { name: 'Monthly' }).click();
  },
});

const SUBSCRIPTIONS = {
  free: {},
  trial: createSubscription('trial'),
  active: createSubscription('active'),
  cancelled: { ...createSubscription('active'), proWillRenew: false },
  expired: createSubscription('expired'),
};

for (const [name, user] of Object.entries(SUBSCRIPTIONS)) {
  defineScreenshot(`subscription/${name}`, {
    account: createSeedAccount({ user }),
    configure: openSubscriptionLink,
    steps: ({ page }) => page.getByText('Restore purchases').waitFor(),
  });
}
