const sourceDirectories = require('./sourceDirectories');

// The required slash keeps Node's `constants` and `domain` modules from matching.
const alias = Object.fromEntries(
  sourceDirectories.map(directory => [
    `^${directory}/(.+)`,
    `./${directory}/\\1`,
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias, cwd: __dirname }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
