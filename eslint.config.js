const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const folders = (...names) => ({
  regex: `^\\.{1,2}/(.*/)?(${names.join('|')})(/|$)`,
  message: 'Imports run screens → hooks → store → services → domain, and never into test/ or dev/.',
});

/** Keeps the shipped files of one layer from importing the named folders. */
const layer = (files, forbidden, ...patterns) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': ['error', { patterns: [folders('test', 'dev', ...forbidden), ...patterns] }],
  },
});

const VIEWS = ['screens', 'navigation', 'components'];

module.exports = defineConfig(
  globalIgnores(['dist', 'build', '**/.expo', 'test-results']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  layer(['index.ts', 'App.tsx', 'src/**'], []),
  layer(['src/hooks/**'], ['screens']),
  layer(['src/components/**', 'src/theme/**', 'src/i18n/**'], ['screens', 'navigation', 'hooks', 'store']),
  layer(['src/store/**'], [...VIEWS, 'hooks']),
  layer(['src/services/**'], [...VIEWS, 'hooks', 'store']),
  layer(['src/domain/**'], [...VIEWS, 'hooks', 'store', 'services', 'theme', 'i18n'], {
    regex: '^(react|expo|@react|@expo)',
    message: 'The domain is plain TypeScript.',
  }),
);
