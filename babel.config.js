const path = require('path');
const sourceDirectories = require('./sourceDirectories');

const alias = Object.fromEntries(
  sourceDirectories.map(directory => [
    `^${directory}/(.+)`,
    ([, subpath]) => path.join(__dirname, directory, subpath),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
