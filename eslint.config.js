const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/__tests__/**'];

const OUTER_LAYERS = {
  domain: ['application', 'infrastructure', 'presentation', 'modules'],
  application: ['infrastructure', 'presentation', 'modules'],
  infrastructure: ['application', 'presentation'],
  presentation: ['infrastructure', 'modules'],
};

const UI_LIBRARIES = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'The domain and application layers are plain TypeScript.',
};

const INDEX_IMPORTS = [
  { name: 'date-fns', message: 'Import each function by its own path, such as date-fns/addDays.' },
  { name: '@expo/vector-icons', message: 'Use Icon from @presentation/components.' },
];

const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Alert', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use the themed component from @presentation/components.',
};

function createLayerConfig([layer, outerLayers]) {
  const isPlainTypeScript = layer === 'domain' || layer === 'application';
  const outwardImports = {
    regex: `^(@|(\\.\\./)+)(${[...outerLayers, 'dev', 'test'].join('|')})/`,
    message: 'Imports point inward: presentation → application → domain ← infrastructure.',
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...INDEX_IMPORTS, RAW_COMPONENTS],
          patterns: isPlainTypeScript ? [outwardImports, UI_LIBRARIES] : [outwardImports],
        },
      ],
    },
  };
}

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const SLOW_IN_HERMES = ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
  (property) => ({ property, message: 'Use useFormatters(), which caches Intl formatters.' }),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex':
        '^@(application|assets|dev|domain|infrastructure|modules|presentation|test)/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package. TypeScript reports the same faults.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strict],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // A number or string on the left of && renders as bare text, which crashes a native view.
      '@typescript-eslint/strict-boolean-expressions': [
        'error',
        { allowNumber: false, allowString: false, allowNullableBoolean: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...SLOW_IN_HERMES],
    },
  },
  ...Object.entries(OUTER_LAYERS).map(createLayerConfig),
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  // Only code that Metro bundles has its environment variables inlined.
  { files: ['playwright.config.ts', 'benchmarks/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
