import { DEFAULT_UID } from 'dev/seed/createSeedAccount';
import { launchSignedInPhone } from 'dev/testing/launchPhone';
import { ApiError } from 'services/api/Api';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('pushes the other changes when the server refuses the time zone', async () => {
  const phone = await launchSignedInPhone();
  const { api, device, server } = phone.services;
  api.syncAccount.intercept(({ profile }, callHandler) =>
    profile.timezone
      ? Promise.reject(new ApiError('refused', 'timezone is invalid'))
      : callHandler(),
  );
  device.setTimeZone('Europe/Paris');
  device.setForeground(true);
  await phone.spinWheel();
  expect([...server.getAccount(DEFAULT_UID).draws.keys()]).toEqual([
    '2027-01-14',
  ]);
});

it.each([
  [1, 'refused'],
  [0, 'unreachable'],
])('reports %i errors for a sync that is %s', async (expectedCount, kind) => {
  const { actions, services } = await launchSignedInPhone();
  services.api.syncAccount.fail(kind);
  await actions.syncNow();
  expect(services.crashReporter.errors).toHaveLength(expectedCount);
});
