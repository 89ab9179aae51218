import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Imports run one way: dev → mobile or functions → core. */
function forbidWorkspaces(directory, workspaces) {
  const group = workspaces.flatMap((name) => [`@cuebook/${name}`, `../**/${name}/**`]);
  return {
    files: [`${directory}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group, message: `${directory} must not import ${workspaces.join(', ')}.` }],
        },
      ],
    },
  };
}

const MISSING_HERMES_APIS = [
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/output']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'dev/tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Metro bundles images by `require`, and `jest.mock` factories cannot use imports.
  { rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }] } },
  {
    files: ['**/*.{js,cjs}', 'dev/tests/app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**', 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['core/**', 'mobile/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  forbidWorkspaces('core', ['dev', 'mobile', 'functions']),
  forbidWorkspaces('functions', ['dev', 'mobile']),
  forbidWorkspaces('mobile', ['dev', 'functions']),
);
