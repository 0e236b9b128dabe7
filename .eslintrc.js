const sourceDirectories = require('./sourceDirectories');

const TYPESCRIPT_FILES = ['*.mts', '*.ts', '*.tsx'];
const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.spec.ts'];

/** Libraries without a browser build. Only adapters in services/ and widgets/ import them. */
const NATIVE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@sayem314/*',
  '@sentry/*',
  'firebase/*',
  'react-native-android-widget',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-video',
  'react-native-vision-camera',
];

const ADAPTER_IMPORTS = {
  group: ['services/**/create*', ...NATIVE_LIBRARIES],
  message: 'Only entry points import adapters; use the service interface.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This directory must not depend on React or React Native.',
};
const NODE_IMPORTS = {
  group: ['node:*'],
  message: 'This directory must not perform I/O.',
};

const UI_DIRECTORIES = [
  'assets',
  'components',
  'constants',
  'content',
  'domain',
  'hooks',
  'i18n',
  'services',
];

/** Restricts `files` to imports from `allowedDirectories`. */
function createImportBoundary(files, allowedDirectories, extraPatterns = []) {
  const group = sourceDirectories
    .filter(directory => !allowedDirectories.includes(directory))
    .flatMap(directory => [`/${directory}/*`, `../**/${directory}/*`]);
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message:
                'The barrel adds 1.65 MB; import lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            {
              group,
              message: `Allowed directories: ${allowedDirectories.join(', ')}.`,
            },
            ...extraPatterns,
          ],
        },
      ],
    },
  };
}

const COLOR_PATTERN =
  '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|green|blue|gr[ae]y)$)/i';

const HERMES_MESSAGE =
  'Hermes does not implement this, although Node and browsers do.';
const HERMES_MISSING_GLOBALS = [
  { name: 'structuredClone', message: HERMES_MESSAGE },
];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/', 'test-results/'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    { files: ['*.js'], env: { node: true } },
    {
      files: TYPESCRIPT_FILES,
      extends: ['plugin:@typescript-eslint/recommended'],
    },
    {
      files: TYPESCRIPT_FILES,
      excludedFiles: TEST_FILES,
      rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
    },
    {
      files: ['**'],
      excludedFiles: [...TEST_FILES, '{dev,e2e,functions,scripts}/**'],
      rules: {
        'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS],
        'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      },
    },
    {
      files: [
        'App.tsx',
        'registerApp.tsx',
        '{components,hooks,navigation,services,src,store,widgets}/**',
      ],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          { name: '__DEV__', message: 'Entry points select the services.' },
          ...HERMES_MISSING_GLOBALS,
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
            message: 'Colour literals belong in constants/theme.',
          },
        ],
      },
    },
    createImportBoundary(
      ['App.tsx', 'src/**', 'navigation/**'],
      [...UI_DIRECTORIES, 'navigation', 'src', 'store'],
      [ADAPTER_IMPORTS],
    ),
    createImportBoundary(
      ['hooks/**'],
      [...UI_DIRECTORIES, 'store'],
      [ADAPTER_IMPORTS],
    ),
    createImportBoundary(['{components,constants,i18n}/**'], UI_DIRECTORIES, [
      ADAPTER_IMPORTS,
    ]),
    createImportBoundary(
      ['store/**'],
      ['content', 'domain', 'services', 'store'],
      [ADAPTER_IMPORTS, REACT_IMPORTS],
    ),
    createImportBoundary(
      ['services/**'],
      ['constants', 'domain', 'services', 'specs'],
    ),
    createImportBoundary(
      ['widgets/**'],
      ['assets', 'constants', 'content', 'domain', 'i18n', 'widgets'],
    ),
    createImportBoundary(
      ['domain/**'],
      ['domain'],
      [REACT_IMPORTS, NODE_IMPORTS],
    ),
    createImportBoundary(
      ['content/**'],
      ['content', 'domain'],
      [REACT_IMPORTS, NODE_IMPORTS],
    ),
    createImportBoundary(
      ['functions/**'],
      ['content', 'domain', 'functions'],
      [REACT_IMPORTS],
    ),
  ],
};
