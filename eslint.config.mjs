import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const BARRELS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import its parts one by one, or all of them are bundled.',
}));
const REACT_AND_PLATFORM = '^(react|expo|@expo|@react-native|zustand|@tanstack|node:)';

/** Imports run one way. `allowed` names the project's folders that `folder` may import. */
function layer(folder, allowed, { pure = false } = {}) {
  const own = [folder, ...allowed].join('|');
  const patterns = [
    { regex: `^@/(?!(${own})(/|$))`, message: `${folder} may import only ${[folder, ...allowed].join(', ')}.` },
    { regex: '^\\.\\./', message: 'Reach other folders through "@/", so that the layers can be checked.' },
    ...(pure ? [{ regex: REACT_AND_PLATFORM, message: `${folder} is handed what it needs of the platform.` }] : []),
  ];
  return { files: [`${folder}/**`], rules: { 'no-restricted-imports': ['error', { paths: BARRELS, patterns }] } };
}

const NOT_ON_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks it.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
];

export default defineConfig(
  { ignores: ['dist', 'data', 'data-demo', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  {
    files: ['{app,components,lib,server,bench,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{app,components,lib}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^useRecords$' }],
      'no-restricted-properties': ['error', ...NOT_ON_HERMES],
    },
  },
  layer('app', ['components', 'lib', 'assets']),
  layer('components', ['lib', 'assets']),
  layer('lib', ['assets']),
  layer('lib/warehouse', [], { pure: true }),
  layer('lib/printing', ['lib/warehouse'], { pure: true }),
  layer('lib/store', ['lib/warehouse'], { pure: true }),
  layer('lib/sync', ['lib/store', 'lib/warehouse'], { pure: true }),
  layer('server', ['lib/warehouse']),
  {
    files: ['lib/{warehouse,printing,store,sync}/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'crypto', 'document', 'window', 'setTimeout', 'setInterval'],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_HERMES,
        { object: 'Date', property: 'now', message: 'Use the clock that is handed in.' },
        { object: 'Math', property: 'random', message: 'Use the random source that is handed in.' },
      ],
    },
  },
  {
    files: ['tests/**', '**/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
