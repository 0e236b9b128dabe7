import { Platform } from 'react-native';
import { getFreeDiskStorage } from 'react-native-device-info';
import RNFS from 'react-native-fs';

import { createFileSystem } from './createFileSystem';

jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const fileSystem = createFileSystem();

function mockMissingPath() {
  RNFS.exists.mockResolvedValue(false);
  RNFS.readdir.mockRejectedValue(new Error('Folder does not exist'));
  RNFS.unlink.mockRejectedValue(new Error('File does not exist'));
}

beforeEach(() => {
  jest.resetAllMocks();
  RNFS.exists.mockResolvedValue(true);
});

it('excludes a new directory from backups', async () => {
  await fileSystem.createDirectory('uid/session');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/recordings/uid/session', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('lists the entry names of a directory', async () => {
  RNFS.readdir.mockResolvedValue(['first', 'second']);

  expect(await fileSystem.listDirectory('uid')).toEqual(['first', 'second']);
  expect(RNFS.readdir).toHaveBeenCalledWith('/documents/recordings/uid');
});

it('lists no entries for a missing directory', async () => {
  mockMissingPath();

  expect(await fileSystem.listDirectory('uid')).toEqual([]);
});

it('removes an existing path', async () => {
  await fileSystem.remove('uid/session');

  expect(RNFS.unlink).toHaveBeenCalledWith('/documents/recordings/uid/session');
});

it('ignores the removal of a missing path', async () => {
  mockMissingPath();

  await expect(fileSystem.remove('uid/session')).resolves.toBeUndefined();
});

it('rejects when an existing path cannot be removed', async () => {
  RNFS.unlink.mockRejectedValue(new Error('Permission denied'));

  await expect(fileSystem.remove('uid')).rejects.toThrow('Permission denied');
});

it('returns a file URI in the current documents directory', async () => {
  expect(await fileSystem.getUri('uid/session/audio.m4a')).toBe(
    'file:///documents/recordings/uid/session/audio.m4a',
  );
});

it('returns no URI for a missing file', async () => {
  mockMissingPath();

  expect(await fileSystem.getUri('uid/session/audio.m4a')).toBeNull();
});

it('returns the free bytes of the internal storage', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  RNFS.getFSInfo.mockResolvedValue({
    totalSpace: 900,
    freeSpace: 300,
    freeSpaceEx: 700,
  });

  expect(await fileSystem.getFreeBytes()).toBe(300);
});

it.each([
  ['reserved blocks', 133, 5],
  ['the system partition', 5, 305],
])(
  'does not count %s as free on Android',
  async (_description, freeSpace, freeDiskStorage) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    RNFS.getFSInfo.mockResolvedValue({ freeSpace });
    getFreeDiskStorage.mockResolvedValue(freeDiskStorage);

    expect(await fileSystem.getFreeBytes()).toBe(5);
  },
);
