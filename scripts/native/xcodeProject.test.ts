import { existsSync } from 'node:fs';
import path from 'node:path';

import { parse } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';

import {
  listFiles,
  listMatches,
  readProjectFile,
  ROOT_DIRECTORY,
} from 'dev/testing/native/projectFiles';

import { version } from '../../package.json';

const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
const PLUG_INS_DESTINATION = 13;

const projectText = readProjectFile('ios/Spoke.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const pathsById = new Map(
  listFileReferences(objects[rootObject].mainGroup, IOS_DIRECTORY),
);

/** Returns `[id, absolutePath]` pairs, without build products and the files that `pod install` creates. */
function listFileReferences(id, parentDirectory) {
  const { children, path: relativePath = '', sourceTree } = objects[id];
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  const absolutePath = path.join(parentDirectory, relativePath);
  return children
    ? children.flatMap(childId => listFileReferences(childId, absolutePath))
    : [[id, absolutePath]];
}

function getObjects(ids) {
  return ids.map(id => objects[id]);
}

function getTarget(targetName) {
  return getObjects(objects[rootObject].targets).find(
    ({ name }) => name === targetName,
  );
}

function getPhase(targetName, phaseType) {
  return getObjects(getTarget(targetName).buildPhases).find(
    ({ isa }) => isa === phaseType,
  );
}

function listPhasePaths(targetName, phaseType) {
  return getObjects(getPhase(targetName, phaseType).files).map(({ fileRef }) =>
    pathsById.get(fileRef),
  );
}

it('defines every object that it refers to', () => {
  const ids = listMatches(projectText, /\b([0-9A-F]{24})\b/g);

  expect(ids.filter(id => !(id in objects))).toEqual([]);
});

it('names only files that exist', () => {
  expect(
    [...pathsById.values()].filter(filePath => !existsSync(filePath)),
  ).toEqual([]);
});

describe.each(['Spoke', 'SpokeWidget'])('the %s target', targetName => {
  const directory = path.join(IOS_DIRECTORY, targetName);

  it('compiles exactly the source files in its directory', () => {
    expect(listPhasePaths(targetName, 'PBXSourcesBuildPhase').sort()).toEqual(
      listFiles(directory, /\.(swift|mm?)$/).sort(),
    );
  });

  it('bundles every resource in its directory', () => {
    expect(listPhasePaths(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(
        listFiles(directory, /\.(storyboard|xcassets|xcprivacy)$/),
      ),
    );
  });

  it('has every image that its asset catalogue names', () => {
    const imagePaths = listFiles(directory, /Contents\.json$/).flatMap(
      filePath =>
        listMatches(readProjectFile(filePath), /"filename" ?: "(.+)"/g).map(
          name => path.join(path.dirname(filePath), name),
        ),
    );

    expect(imagePaths.sort()).toEqual(listFiles(directory, /\.png$/).sort());
  });

  it('has only well-formed XML files', () => {
    const invalidPaths = listFiles(
      directory,
      /\.(plist|storyboard|xcprivacy)$/,
    ).filter(
      filePath => XMLValidator.validate(readProjectFile(filePath)) !== true,
    );

    expect(invalidPaths).toEqual([]);
  });
});

it('builds the widget before the app', () => {
  const [dependency] = getObjects(getTarget('Spoke').dependencies);

  expect(objects[dependency.target].name).toBe('SpokeWidget');
});

it("embeds the widget in the app's PlugIns directory", () => {
  const { dstSubfolderSpec, files } = getPhase(
    'Spoke',
    'PBXCopyFilesBuildPhase',
  );

  expect(dstSubfolderSpec).toBe(PLUG_INS_DESTINATION);
  expect(getObjects(files)).toMatchObject([
    { fileRef: getTarget('SpokeWidget').productReference },
  ]);
});

it("gives the widget the app's daily words", () => {
  expect(listPhasePaths('SpokeWidget', 'PBXResourcesBuildPhase')).toContain(
    path.join(ROOT_DIRECTORY, 'content/dailyWords.json'),
  );
});

it.each([
  ['Debug', 'dev/index.js'],
  ['Release', 'index.js'],
])('bundles a %s build from %s', (configurationName, expectedEntry) => {
  const { buildConfigurations } =
    objects[getTarget('Spoke').buildConfigurationList];
  const { buildSettings } = getObjects(buildConfigurations).find(
    ({ name }) => name === configurationName,
  );

  expect(buildSettings.ENTRY_FILE).toBe(expectedEntry);
});

it('has the version of package.json', () => {
  expect(readProjectFile('ios/Project.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}\n`,
  );
});
