import { existsSync } from 'node:fs';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';

import {
  listFiles,
  listMatches,
  readProjectFile,
  ROOT_DIRECTORY,
} from 'dev/testing/native/projectFiles';

import { dependencies } from '../../package.json';

const MAIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main');
const LIBRARY_RESOURCES = ['layout/rn_widget'];

const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const xmlPaths = listFiles(MAIN_DIRECTORY, /\.xml$/);

function listPermissions(manifestText) {
  return listMatches(
    manifestText,
    /<uses-permission\s+android:name="([\w.]+)"/g,
  );
}

/** Returns names such as `drawable/splash_logo` and `string/app_name`. */
function listResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return [...readProjectFile(filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, valueType, name]) => `${valueType}/${name}`,
  );
}

it('has only well-formed XML files', () => {
  const invalidPaths = xmlPaths.filter(
    filePath => XMLValidator.validate(readProjectFile(filePath)) !== true,
  );

  expect(invalidPaths).toEqual([]);
});

it('defines every resource that it refers to', () => {
  const references = xmlPaths.flatMap(filePath =>
    listMatches(readProjectFile(filePath), /@(\w+\/\w+)/g),
  );

  const resources = listFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).flatMap(
    listResources,
  );

  expect([...resources, ...LIBRARY_RESOURCES]).toEqual(
    expect.arrayContaining(references),
  );
});

it('has a Kotlin file for every class that the manifest names', () => {
  const missingPaths = listMatches(manifest, /android:name="\.([\w.]+)"/g)
    .map(
      name =>
        `${MAIN_DIRECTORY}/java/com/spokecoach/app/${name.replaceAll('.', '/')}.kt`,
    )
    .filter(filePath => !existsSync(filePath));

  expect(missingPaths).toEqual([]);
});

it('requests only the permissions that its features need', () => {
  expect(
    listMatches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)" \/>/g),
  ).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'BILLING',
  ]);
});

it("requests or removes every permission in an npm package's manifest", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(
      name =>
        `${ROOT_DIRECTORY}/node_modules/${name}/android/src/main/AndroidManifest.xml`,
    )
    .filter(existsSync)
    .flatMap(filePath => listPermissions(readProjectFile(filePath)));

  expect(libraryPermissions).not.toEqual([]);
  expect(listPermissions(manifest)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});
