const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers before it. */
const LAYERS = ['domain', 'analysis', 'services', 'store', 'hooks', 'components', 'screens'];
const PORTABLE_LAYERS = ['domain', 'analysis'];
const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'testing/**'];

const entryOnlyImports = {
  group: ['**/dev/**', '@/services/device/**'],
  message: 'Only an entry imports device adapters or stand-ins; use the Services interface.',
};
const brokenHermesImports = {
  group: ['d3-array'],
  importNames: ['median', 'quantile'],
  message: 'It returns undefined under Hermes; use quantileSorted or computeMedian.',
};
const barrelImports = {
  regex: '^(date-fns|zod)$',
  message: 'Metro would bundle all of it; import from date-fns/<function> or zod/v3.',
};
const platformImports = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'node:*'],
  message: 'This layer runs unchanged on the phone, in Node and in Hermes.',
};

function createLayerConfig(layer, index) {
  const higherLayerImports = LAYERS.slice(index + 1).map((higherLayer) => ({
    group: [`@/${higherLayer}/**`],
    message: `${layer}/ must not import ${higherLayer}/.`,
  }));
  const patterns = [entryOnlyImports, brokenHermesImports, barrelImports, ...higherLayerImports];
  if (PORTABLE_LAYERS.includes(layer)) patterns.push(platformImports);
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'ios', 'android', '**/database/migrations']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [entryOnlyImports, barrelImports] }] },
  },
  {
    // VIN lookup is the app's only network request.
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/vin/**', '**/createDeviceServices.ts'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  ...LAYERS.map(createLayerConfig),
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
  { rules: { curly: ['error', 'multi-line'] } },
]);
