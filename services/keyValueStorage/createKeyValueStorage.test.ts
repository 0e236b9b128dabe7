import legacyStorage, {
  clearAllMockStorages,
} from '@react-native-async-storage/async-storage/jest';

import { createKeyValueStorage } from './createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

beforeEach(clearAllMockStorages);

it('reads the values of an earlier launch', async () => {
  await createKeyValueStorage().setMany({ goal: 'pace' });

  expect(await createKeyValueStorage().getMany(['goal'])).toEqual({
    goal: 'pace',
  });
});

it('returns null for a removed key', async () => {
  const storage = createKeyValueStorage();
  await storage.setMany({ goal: 'pace' });

  await storage.removeMany(['goal']);

  expect(await storage.getMany(['goal'])).toEqual({ goal: null });
});

it('writes nothing to the legacy storage', async () => {
  await createKeyValueStorage().setMany({ goal: 'pace' });

  expect(await legacyStorage.getAllKeys()).toEqual([]);
});
