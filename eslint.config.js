const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Metro bundles every module that an index file exports.
const INDEX_MODULES = [
  { name: 'date-fns', message: "Import one function, such as 'date-fns/format'." },
  { name: 'date-fns/locale', message: "Import one locale, such as 'date-fns/locale/es'." },
  { name: '@expo/vector-icons', message: 'Use components/common/Icon.' },
];
const DEV_MODULES = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };
const SERVICE_MODULES = { group: ['**/services/*'], message: 'Call services through a hook.' };
const REACT_MODULES = { group: ['react'], message: 'src/sync is plain TypeScript.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { paths: INDEX_MODULES, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'src/types/api.ts']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // tsc makes these checks, without parsing node_modules a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', 'App.tsx', 'src/**'], [DEV_MODULES]),
  restrictImports(['src/{screens,components}/**'], [DEV_MODULES, SERVICE_MODULES]),
  restrictImports(['src/sync/**'], [DEV_MODULES, REACT_MODULES]),
]);
