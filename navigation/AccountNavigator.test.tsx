import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createNewAccount,
  createSeedAccount,
} from 'dev/seed/createSeedAccount';
import { createSpunDraw } from 'dev/seed/sessions';
import { renderApp } from 'dev/testing/renderApp';

const SPIN_TITLE = "Today's spin";
const WALKTHROUGH_TEXT = 'This tour runs once.';

const createWalkthroughAccount = () =>
  createSeedAccount({ user: { walkthroughDone: false, walkthroughStep: 0 } });
const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

function launchFromLink(url, account = createSeedAccount()) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  return renderApp({ account });
}

async function openLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url }));
}

describe('links', () => {
  it('opens Spin when launched from spoke://spin', async () => {
    await launchFromLink('spoke://spin');

    expect(await screen.findByText(SPIN_TITLE)).toBeOnTheScreen();
  });

  it('goes back to Home from a screen that a link launched', async () => {
    const { user } = await launchFromLink('spoke://spin');

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await findHomeTab()).toBeSelected();
  });

  it('removes the screens above Home for spoke://home', async () => {
    await launchFromLink('spoke://spin');

    await openLink('spoke://home');

    expect(await findHomeTab()).toBeSelected();
    expect(
      screen.queryByText(SPIN_TITLE, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('does not skip the Walkthrough when launched from spoke://home', async () => {
    await launchFromLink('spoke://home', createWalkthroughAccount());

    expect(await screen.findByText(WALKTHROUGH_TEXT)).toBeOnTheScreen();
  });

  it('does not skip Goals when launched from spoke://spin', async () => {
    await launchFromLink('spoke://spin', createNewAccount());

    expect(screen.getByText('Pick up to three.')).toBeOnTheScreen();
  });

  it('stays in the Walkthrough when spoke://home is opened during it', async () => {
    await renderApp({ account: createWalkthroughAccount() });

    await openLink('spoke://home');

    expect(screen.getByText(WALKTHROUGH_TEXT)).toBeOnTheScreen();
  });
});

describe('reminder press', () => {
  it('opens Spin', async () => {
    const { services } = await renderApp({ account: createSeedAccount() });

    await act(async () => services.reminders.pressReminder());

    expect(await screen.findByText(SPIN_TITLE)).toBeOnTheScreen();
  });

  it('is queued until Spin is reachable', async () => {
    const { services, user } = await renderApp({ account: createNewAccount() });
    await act(async () => services.reminders.pressReminder());

    await user.press(screen.getByRole('checkbox', { name: 'Dates' }));
    await user.press(screen.getByRole('radio', { name: 'Pace' }));
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText(SPIN_TITLE)).toBeOnTheScreen();
  });

  it('does not leave Record', async () => {
    const { services, user } = await launchFromLink(
      'spoke://spin',
      createSeedAccount({ draws: [createSpunDraw()] }),
    );
    await user.press(screen.getByRole('button', { name: 'Record my answer' }));

    await act(async () => services.reminders.pressReminder());

    expect(screen.queryByText("Today's challenge")).not.toBeOnTheScreen();
  });
});
