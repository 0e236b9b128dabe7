import { createFakeKeyValueStorage } from 'dev/fakes/createFakeKeyValueStorage';
import { createTestAccount } from 'dev/seed/testAccounts';
import { launchSignedInPhone } from 'dev/testing/launchPhone';

import { AccountStorage } from './AccountStorage';
import formatVersion1 from './formatVersion1.fixture.json';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createStorage(values) {
  const keyValueStorage = createFakeKeyValueStorage();
  Object.entries(values).forEach(([key, value]) =>
    keyValueStorage.entries.set(key, JSON.stringify(value)),
  );
  return new AccountStorage(keyValueStorage, 'user-1');
}

it('loads every field of format version 1', async () => {
  const { draws, sessions } = formatVersion1['accounts/user-1/months/2027-01'];
  expect(await createStorage(formatVersion1).loadData()).toEqual({
    ...formatVersion1['accounts/user-1/account'].fields,
    speakingIndex: formatVersion1['accounts/user-1/index'],
    draws: { '2027-01-14': draws[0] },
    sessions: { 'session-1': sessions[0] },
  });
});

it('rejects an unknown format version', async () => {
  const storage = createStorage({
    ...formatVersion1,
    'accounts/user-1/account': { formatVersion: 2 },
  });
  await expect(storage.loadData()).rejects.toThrow(
    'formatVersion must be 1, got 2',
  );
});

it('returns null for an account that was never stored', async () => {
  expect(await createStorage({}).loadData()).toBeNull();
});

it('writes only the account record and one month when a session is saved after three years', async () => {
  const phone = await launchSignedInPhone(createTestAccount('three-years'));
  await phone.setOnline(false);
  const draft = await phone.startRecording();
  const setMany = jest.spyOn(phone.services.keyValueStorage, 'setMany');

  await phone.actions.saveRecording(draft, 90);

  const prefix = `accounts/${phone.getState().user.id}`;
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    [`${prefix}/account`, `${prefix}/months/2027-01`],
  ]);
});
