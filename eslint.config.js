const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only the layers that follow it in this list.
const REACT_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'styles',
  'services',
];
const NODE_LAYERS = ['backup', 'storage', 'summary', 'domain', 'validation', 'utils', 'config'];
const LAYERS = [...REACT_LAYERS, ...NODE_LAYERS];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: 'Imports point down the layer list in docs/architecture.md.',
}));

const productionZone = {
  target: ['./src', './App.js', './index.js'],
  from: ['./dev', './test'],
  message: 'Production code must run with dev/ and test/ deleted.',
};

const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const iteratorHelperCall = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', 'build/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-syntax': ['error', iteratorHelperCall],
    },
  },
  {
    files: NODE_LAYERS.map((layer) => `src/${layer}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo)', message: 'This layer must run in plain Node.' }],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'dev/**/*.js', 'test/**/*.js', '**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
