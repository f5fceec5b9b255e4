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
  { target: './src/utils', from: BASE_LAYERS.filter((layer) => layer !== 'utils').map(getLayerPath) },
  { target: ['./src', './functions/src', './index.ts', './App.tsx'], from: ['./dev', './test', './bench'] },
];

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
]);
