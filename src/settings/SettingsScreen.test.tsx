import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import { createSeedAccount, DEFAULT_UID } from 'dev/seed/createSeedAccount';
import { createQueuedSession, createScoredSession } from 'dev/seed/sessions';
import { renderApp } from 'dev/testing/renderApp';

/** A sheet's button can repeat the name of the row that opened it. */
const getButton = name => screen.getAllByRole('button', { name }).at(-1);
const toggleSwitch = name =>
  act(async () => fireEvent.press(screen.getByRole('switch', { name })));
const getNextReminderTime = ({ reminders }) =>
  new Date(reminders.getSchedule()[0].triggerAt).toISOString();

async function openSettingsRow(
  name,
  options = {},
  services = createFakeServices(),
) {
  const app = await renderApp({
    account: createSeedAccount(options),
    services,
  });
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.user.press(getButton(name));
  return app;
}

function createOfflineServices() {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  return services;
}

describe('sign-out', () => {
  it('opens Sign-in after the confirmation', async () => {
    const { user } = await openSettingsRow('Sign out');
    await user.press(getButton('Sign out'));
    expect(
      await screen.findByRole('button', { name: 'E-mail me a code' }),
    ).toBeVisible();
  });

  it('warns of a pending upload', async () => {
    await openSettingsRow(
      'Sign out',
      { sessions: [createQueuedSession()] },
      createOfflineServices(),
    );
    expect(screen.getByText(/1 recording is waiting to upload/)).toBeVisible();
  });

  it('cancels the reminders', async () => {
    const { services, user } = await openSettingsRow('Sign out', {
      user: { reminderTime: '18:00' },
    });
    await user.press(getButton('Sign out'));
    await screen.findByRole('button', { name: 'E-mail me a code' });
    expect(services.reminders.getSchedule()).toEqual([]);
  });
});

describe('account deletion', () => {
  it('deletes the account after the confirmation', async () => {
    const { services, user } = await openSettingsRow('Delete account');
    await user.press(getButton('Delete everything'));
    await screen.findByRole('button', { name: 'E-mail me a code' });
    expect(services.server.accounts.size).toBe(0);
  });

  it('shows a failure without a connection', async () => {
    const { user } = await openSettingsRow(
      'Delete account',
      {},
      createOfflineServices(),
    );
    await user.press(getButton('Delete everything'));
    expect(
      await screen.findByText("We couldn't finish deleting your account"),
    ).toBeVisible();
  });
});

it('withdraws AI consent', async () => {
  const { services } = await openSettingsRow('Privacy and your data');
  await toggleSwitch('Allow AI feedback');
  expect(services.server.getAccount(DEFAULT_UID).user.aiConsentAt).toBeNull();
});

it.each([
  ['ios', /Touch and hold the Lock Screen/],
  ['android', /Tap Widgets and find Spoke/],
])('shows the widget steps for %s', async (platform, expectedStep) => {
  const services = createFakeServices();
  services.device.platform = platform;
  await openSettingsRow('Daily Word widget', {}, services);
  expect(screen.getByText(expectedStep)).toBeVisible();
});

describe('the daily reminder', () => {
  const withReminder = { user: { reminderTime: '18:00' } };

  it('requests the notification permission when it is switched on', async () => {
    const { services } = await openSettingsRow(/^Daily reminder/);
    await toggleSwitch('Remind me');
    expect(await services.permissions.getStatus('notifications')).toBe(
      'granted',
    );
  });

  it('explains a denied notification permission', async () => {
    const { services } = await openSettingsRow(/^Daily reminder/);
    services.permissions.setStatus('notifications', 'denied');
    await toggleSwitch('Remind me');
    expect(screen.getByText('Notifications are off for Spoke')).toBeVisible();
  });

  it('is scheduled at the picked time', async () => {
    const { services, user } = await openSettingsRow(
      /^Daily reminder/,
      withReminder,
    );
    await user.press(getButton(/^Time/));
    await act(async () => services.reminders.pickTime('19:15'));
    expect(getNextReminderTime(services)).toBe('2027-01-14T19:15:00.000Z');
  });

  it('is not scheduled on a completed day', async () => {
    const { services } = await renderApp({
      account: createSeedAccount({
        ...withReminder,
        sessions: [createScoredSession()],
      }),
    });
    expect(getNextReminderTime(services)).toBe('2027-01-15T18:00:00.000Z');
  });

  it('keeps its wall-clock time after a time-zone change', async () => {
    const { services } = await renderApp({
      account: createSeedAccount(withReminder),
    });
    services.device.setTimeZone('America/New_York');
    await act(async () => services.device.setForeground(true));
    expect(getNextReminderTime(services)).toBe('2027-01-14T23:00:00.000Z');
  });

  it('is cancelled when it is switched off', async () => {
    const { services } = await openSettingsRow(/^Daily reminder/, withReminder);
    await toggleSwitch('Remind me');
    expect(services.reminders.getSchedule()).toEqual([]);
  });
});
