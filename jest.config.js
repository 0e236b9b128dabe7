const EMULATOR_TESTS = '\\.emulator\\.test\\.ts$';

/** Packages that ship ES modules or untranspiled source. */
const createIgnorePatterns = packages => [
  `node_modules/(?!(.*/node_modules/)?(${packages.join('|')})/)`,
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(functions/)?build/'],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/dev/emulators/loopbackEnvironment.ts'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: createIgnorePatterns([
    '@?firebase/[^/]+/dist/esm',
    '@firebase/util',
    'jose',
    'pitchy',
    'any-ascii',
    'n2words',
    'uuid',
  ]),
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpAppTests.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: createIgnorePatterns([
        '@react-native[^/]*',
        'react-native[^/]*',
        '@react-navigation',
        '@?firebase',
        '@sentry',
        'standard-navigation',
        '@ui-kitten',
        'lucide-react-native',
        'uuid',
      ]),
      testMatch: [
        '<rootDir>/*.test.tsx',
        '<rootDir>/{components,constants,hooks,i18n,navigation,services,src,widgets}/**/*.test.{ts,tsx}',
      ],
      testPathIgnorePatterns: [EMULATOR_TESTS],
    },
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{content,dev,domain,functions/src,scripts,store}/**/*.test.ts',
      ],
      testPathIgnorePatterns: [EMULATOR_TESTS],
    },
    {
      ...nodeConfig,
      displayName: 'emulator',
      testRegex: EMULATOR_TESTS,
    },
  ],
};
