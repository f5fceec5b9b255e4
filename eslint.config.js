// Lint rules, including the one-way import order between the layers of src/.
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'services', 'stores'];
const BASE_LAYERS = ['domain', 'config', 'types', 'utils', 'i18n'];
const getLayerPath = (layer) => `./src/${layer}`;

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPath(layer),
    from: LAYERS.slice(0, index + 1).map(getLayerPath),
  })),
  { target: [...BASE_LAYERS.map(getLayerPath), './functions/src'], from: LAYERS.map(getLayerPath) },
  {
    target: LAYERS.slice(0, LAYERS.indexOf('services')).map(getLayerPath),
    from: ['storage', 'sync', 'jobs', 'messaging/history', 'messaging/chatTables.ts'].map(
      (path) => `./src/services/${path}`,
    ),
    message: 'Tables, storage keys and pages are private to the services.',
  },
  { target: './src/utils', from: BASE_LAYERS.filter((layer) => layer !== 'utils').map(getLayerPath) },
  { target: ['./src', './functions/src', './index.ts', './App.tsx'], from: ['./dev', './test', './bench'] },
];

const message = 'Phones lack this API.';
const ITERATOR_HELPERS = 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray';
/** What TypeScript's libraries declare and Hermes or React Native lacks. Jest runs on Node, so no test would fail. */
const phoneRuntimeRules = {
  'no-restricted-globals': ['error', ...['Iterator', 'WebAssembly'].map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'throwIfAborted'].map((property) => ({ property, message })),
    { object: 'Array', property: 'fromAsync', message },
    ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
      (property) => ({ object: 'Intl', property, message }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    ...['[callee.property.name=/^(entries|keys|values)$/][arguments.length=0]', '[callee.property.name=matchAll]'].map(
      (iteratorCall) => ({
        selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object${iteratorCall}`,
        message: 'Phones lack iterator helpers. Spread the iterator into an array.',
      }),
    ),
    ...['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > Literal'].map((text) => ({
      selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text/]) > ${text}`,
      message: 'On phones, a string must be inside a Text.',
    })),
  ],
};

const TOOLKIT_BARREL_PATTERN = {
  regex: '^es-toolkit(/\\w+)?$',
  message: 'Metro bundles a whole barrel. Import one function, as in es-toolkit/array/chunk.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', 'dist-phone', '**/.expo', 'functions/lib', 'dev/data', 'dev/public', 'test-results'] },
  expoConfig,
  {
    // The type checker covers these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,functions/src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/services/**', 'src/config/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^firebase/' }] }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/services/platform/errorReporter.ts'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [TOOLKIT_BARREL_PATTERN] }] },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', '**/*.web.{ts,tsx}', 'src/serviceWorker/**'],
    rules: phoneRuntimeRules,
  },
]);
