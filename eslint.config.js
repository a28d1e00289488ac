const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of `src`, top to bottom. A directory imports only from its own row and the rows below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['widgets'],
  ['components'],
  ['hooks'],
  ['drawing'],
  ['theme'],
  ['state'],
  ['services'],
  ['data'],
  ['core'],
];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-application',
  'expo-asset',
  'expo-constants',
  'expo-crypto',
  'expo-device',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-navigation-bar',
  'expo-network',
  'expo-notifications',
  'expo-sensors',
  'expo-sharing',
  'expo-splash-screen',
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((row) => row.map((directory) => `./src/${directory}`)),
  message: 'Imports run down the layer list in docs/architecture.md.',
}));

const releaseZone = {
  target: ['./src', './index.ts', './modules'],
  from: ['./dev', './test', './scripts', './server'],
  message: 'Release code must not import development, test, script or server code.',
};

const serverZone = {
  target: './server',
  from: ['./dev', './test', './scripts'],
  message: 'A deployed server has no development, test or script code.',
};

const deviceAdapterZone = {
  target: ['./src/!(services)/**', './src/*', './src/services/!(device)/**', './src/services/*'],
  from: './src/services/device/**',
  message: 'Only entry points import device adapters.',
};

const hermesPatterns = [
  { group: ['dayjs/plugin/timezone'], message: 'The timezone plugin returns Invalid Date on Hermes.' },
  { group: ['node:*'], message: 'Node modules do not exist on a phone.' },
  { regex: '^@expo/vector-icons$', message: 'The package root bundles every icon font.' },
];

const devicePackagePattern = {
  group: DEVICE_PACKAGES,
  message: 'Device packages belong in src/services/device.',
};

const frameworkPattern = {
  regex: '^(react|expo|@expo|@react-|@shopify|@gorhom|zustand|axios)',
  message: 'src/core is pure TypeScript.',
};

const restrictImports = (patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'dev/ios/', 'dev/android/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type check reports these faults without parsing every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(dev|scripts|server|test)?/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**/*.ts'],
    rules: {
      ...restrictImports([...hermesPatterns, devicePackagePattern]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone, deviceAdapterZone] }],
      'no-restricted-globals': ['error', '__DEV__', 'WebAssembly', 'SharedArrayBuffer', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'toBase64', 'formatToParts'].map((property) => ({
          property,
          message: 'Hermes lacks this API or implements it incorrectly.',
        })),
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
    },
  },
  { files: ['src/services/device/**'], rules: restrictImports(hermesPatterns) },
  { files: ['server/**'], rules: { 'import/no-restricted-paths': ['error', { zones: [serverZone] }] } },
  { files: ['src/core/**'], rules: restrictImports([...hermesPatterns, frameworkPattern]) },
]);
