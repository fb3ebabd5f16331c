const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const NOT_ON_HERMES = 'Hermes, the engine on a phone, lacks it.';

// React's rules are the slow ones, and have nothing to say outside the app.
const reactRules = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith('react'));

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '**/.expo', 'coverage', 'test-results', 'android', 'ios']),
  expo,
  {
    ignores: ['src/**', '**/*.tsx'],
    rules: Object.fromEntries(reactRules.map((rule) => [rule, 'off'])),
  },
  {
    rules: {
      // The compiler checks these, in a fraction of the time.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
    },
  },
  {
    files: ['{domain,src,server,dev,scripts,bench}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{domain,src}/**', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from an entry point in dev/.' },
        { name: 'structuredClone', message: NOT_ON_HERMES },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Alert',
          property: 'alert',
          message: "It does nothing in a browser; use the app's dialog.",
        },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: NOT_ON_HERMES })),
        ...['toSorted', 'toReversed'].map((property) => ({ property, message: NOT_ON_HERMES })),
      ],
    },
  },
]);
