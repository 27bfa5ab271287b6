const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const SUPPORT_LAYERS = ['catalogue', 'theme', 'i18n', 'config', 'domain'];

/** Each directory of src/, with the other directories that it may import. */
const ALLOWED_IMPORTS = {
  screens: ['components', 'hooks', 'store', 'services', ...SUPPORT_LAYERS],
  hooks: ['components', 'store', 'services', ...SUPPORT_LAYERS],
  components: ['services', ...SUPPORT_LAYERS],
  store: ['services', ...SUPPORT_LAYERS],
  services: ['config', 'domain'],
  catalogue: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  config: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const missingHermesApis = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

const barrelImports = ['lucide-react-native', 'date-fns', 'date-fns-tz'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single item: the barrel adds the whole package to the bundle.',
}));

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/**', 'test-results/'] },
  ...expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './app', './src'], from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-properties': ['error', ...missingHermesApis],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              'hint',
              'accessibilityHint',
              'title',
              'message',
              'caption',
              'placeholder',
            ],
          },
          callees: { exclude: ['t', 'formatDate', 'getFieldProps'] },
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: ['react*', 'expo*'] }],
    },
  },
];
