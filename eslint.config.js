const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const APP = ['app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

const folders = (path) => readdirSync(path, { withFileTypes: true }).filter((e) => e.isDirectory());
const forbid = (target, from, message) => ({ target, from, message });
const layers = (...names) => names.map((name) => `./src/${name}`);
const DOWNWARD = 'Imports run downward: app, features, state, data, core.';

const zones = [
  forbid('./src/core', layers('data', 'state', 'features', 'ui'), DOWNWARD),
  forbid('./src/data', layers('state', 'features', 'ui'), DOWNWARD),
  forbid('./src/state', layers('features', 'ui'), DOWNWARD),
  forbid('./src/ui', layers('data', 'state', 'features'), 'ui imports only core.'),
  forbid('./app', layers('core', 'data', 'state', 'ui'), 'A route file renders one screen.'),
  forbid('./src', ['./app', './backend', './test', './bench'], 'The app ships only src.'),
  forbid('./backend', layers('data', 'state', 'features', 'ui'), 'The backend imports only core.'),
  ...folders(`${__dirname}/src/features`).map(({ name }) => ({
    ...forbid(`./src/features/${name}`, './src/features', 'Features do not reach into each other.'),
    except: [`./${name}`],
  })),
  forbid(
    layers('core/analytics', 'data/analytics', 'state/analytics'),
    ['core', 'data', 'state'].flatMap((layer) =>
      layers(...['journal', 'spend', 'tracks', 'gpx', 'location'].map((own) => `${layer}/${own}`)),
    ),
    'Analytics must not be able to see personal data.',
  ),
  forbid(
    [
      ...layers(
        'features/safety',
        'core/safety',
        'state/safety',
        'state/location',
        'data/location',
      ),
      ...layers('core/trail', 'features/map/stage', 'features/map/sheet'),
    ],
    layers('core/analytics', 'data/analytics', 'state/analytics'),
    'Nothing here may be counted: it would reveal Safety or the position.',
  ),
];

const NETWORK = 'Only src/data/network may use the network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MEMBERS = `${NETWORK_GLOBALS.join('|')}|sendBeacon|createDownloadTask|downloadFileAsync|createUploadTask|upload|downloadFile|uploadFiles`;
const networkSyntax = [
  { selector: `MemberExpression[property.name=/^(${NETWORK_MEMBERS})$/]`, message: NETWORK },
  {
    selector: `ImportSpecifier[imported.name=/^(${NETWORK_MEMBERS}|DownloadTask|UploadTask)$/]`,
    message: NETWORK,
  },
  {
    selector: 'ImportDeclaration[source.value=/^(expo.fetch|expo-file-system.legacy)$|netinfo/]',
    message: NETWORK,
  },
];

// Chromium has all of these, so only lint can catch them before a phone does. Regular expressions
// that Hermes cannot read are caught by its compiler, in `npm run test:phone`.
const HERMES = 'Hermes, the phone’s JavaScript engine, lacks this.';
const anyOf = (names) => `/^(${names.trim().split(/\s+/).join('|')})$/`;
const MISSING_GLOBALS = anyOf(`
  AsyncDisposableStack Atomics Buffer DisposableStack FinalizationRegistry Float16Array
  SharedArrayBuffer Temporal WebAssembly`);
const MISSING_METHODS = anyOf(`
  f16round fromAsync fromBase64 fromHex getFloat16 getOrInsert getOrInsertComputed groupBy isRawJSON
  rawJSON setFloat16 setFromBase64 setFromHex sumPrecise throwIfAborted toBase64 toHex toSorted
  transferToFixedLength`);
const INTL_PRESENT = anyOf('Collator DateTimeFormat NumberFormat getCanonicalLocales');
const ITERATOR_CALL = `CallExpression:matches([callee.property.name=${anyOf('entries keys values')}][arguments.length=0], [callee.property.name="matchAll"])`;
const hermesSyntax = [
  `Identifier[name=${MISSING_GLOBALS}]`,
  `MemberExpression[property.name=${MISSING_METHODS}]`,
  `MemberExpression[object.name=${anyOf('Iterator crypto')}]`,
  `MemberExpression[object.name="Intl"][property.name!=${INTL_PRESENT}]`,
  'MemberExpression[object.name="RegExp"][property.name="escape"]',
  'MemberExpression[object.name="AbortSignal"][property.name="abort"]',
  'MemberExpression[object.name="signal"][property.name="reason"]',
  `MemberExpression[property.name!="next"] > ${ITERATOR_CALL}.object`,
  // Expo's TextDecoder reads only UTF-8.
  'NewExpression[callee.name="TextDecoder"] > Literal[value!=/^utf-?8$/i]',
  'ImportDeclaration[source.value=/^node:/]',
].map((selector) => ({ selector, message: HERMES }));

module.exports = [
  { ignores: ['dist', 'build', '.expo', 'android', 'ios', 'coverage', 'test-results'] },
  ...expo,
  prettier,
  { settings: { 'import/resolver': { typescript: true, node: true } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK })),
      ],
      'no-restricted-syntax': ['error', ...hermesSyntax, ...networkSyntax],
    },
  },
  {
    files: ['src/data/network/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-globals': 'off', 'no-restricted-syntax': ['error', ...hermesSyntax] },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|zustand|@expo/|@react-native|@maplibre/maplibre-react-native)',
              message: 'core is pure TypeScript, shared by the app and the backend.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', Buffer: 'readonly' } },
  },
  // `fc.assert` and the like are fast-check's documented style.
  { files: TESTS, rules: { 'import/no-named-as-default-member': 'off' } },
  // Playwright's fixtures call a parameter named `use`, which is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
