import {
  listFiles,
  listMatches,
  readProjectFile,
} from 'dev/testing/native/projectFiles';

/** Inherited from NSObject or from the generated base class. */
const INHERITED_SELECTOR = /^(new|init|emit\w+|setEventEmitterCallback:)$/;

function readSources(directory, pattern) {
  return listFiles(directory, pattern).map(readProjectFile).join('\n');
}

function joinLabels(text, labelPattern) {
  return listMatches(text, labelPattern)
    .map(label => `${label}:`)
    .join('');
}

/** Returns the selector of each message, up to a block argument, which is always the last. */
function listSentSelectors(source) {
  return listMatches(source, /\[\w+ ([^\]^]+)/g).map(
    message => joinLabels(message, /(\w+):/g) || message,
  );
}

/** An inferred selector is the method's name and its labels, where the first label is `_`. */
function listSwiftSelectors(source) {
  const inferredSelectors = [
    ...source.matchAll(/@objc (?:public )?func (\w+)\(([^)]*)\)/g),
  ].map(
    ([, name, parameters]) =>
      name + joinLabels(parameters, /(\w+)(?: \w+)?:/g).replace(/^_/, ''),
  );
  return [...listMatches(source, /@objc\(([\w:]+)\)/g), ...inferredSelectors];
}

it.each(['Billing', 'MediaTools'])(
  'implements in Swift every selector that the %s adapter sends',
  name => {
    const directory = `ios/Spoke/${name}`;
    const expectedSelectors = listSentSelectors(
      readSources(directory, /\.mm$/),
    ).filter(selector => !INHERITED_SELECTOR.test(selector));

    const selectors = listSwiftSelectors(readSources(directory, /\.swift$/));

    expect(expectedSelectors).not.toEqual([]);
    expect(selectors).toEqual(expect.arrayContaining(expectedSelectors));
  },
);
