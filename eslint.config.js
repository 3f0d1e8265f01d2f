import babelParser from '@babel/eslint-parser';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const tests = ['**/*.test.{js,jsx}', 'test/**'];
const appCode = ['index.js', 'app/**', 'src/**'].map((glob) => glob.replace('**', '**/*.{js,jsx}'));
const pureCode = ['src/{rules,calculator,typeset,figures,course}/**/*.js'];

const standIns = { group: ['**/dev/**', '**/test/**'], message: 'Stand-ins are handed in.' };
const lessonSources = {
  regex: '/content/(?!build/starter)',
  message: 'The app reads packs, never lesson sources.',
};
const deviceData = {
  group: [
    'expo-application',
    'expo-auth-session',
    'expo-file-system',
    'expo-secure-store',
    'expo-sqlite',
    'expo/fetch',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
  ],
  message: 'Only src/platform touches native modules that hold or fetch data.',
};
const storage = { group: ['@/db/*', '@/platform/*'], message: 'Go through a hook and a service.' };
const impure = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'zustand', '@/*'],
  message: 'Pure code must load in plain Node.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const missingOnHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((member) => ({ ...member, message: 'Hermes, the engine on phones, lacks this.' }));
const clockAndChance = [
  { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
  { object: 'Math', property: 'random', message: 'Take randomness as an argument.' },
];

export default defineConfig([
  { ignores: ['**/build/', '**/dist/', '**/.expo/', 'test-results/'] },
  expo,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^@/', '/build/'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.cjs', '*.config.js', '{bench,content,dev,e2e,server}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  // Playwright reads a fixture's needs from its destructured argument, even when it has none.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: appCode,
    ignores: tests,
    rules: {
      ...forbidImports(standIns, lessonSources, deviceData),
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
    },
  },
  {
    files: ['src/platform/**/*.js'],
    ignores: tests,
    rules: forbidImports(standIns, lessonSources),
  },
  {
    files: ['{app,src/Components,src/hooks}/**/*.{js,jsx}'],
    ignores: tests,
    rules: {
      ...forbidImports(standIns, lessonSources, deviceData, storage),
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: pureCode,
    ignores: tests,
    rules: {
      ...forbidImports(standIns, lessonSources, impure),
      'no-restricted-properties': ['error', ...missingOnHermes, ...clockAndChance],
    },
  },
  {
    files: ['server/**/*.js'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { configFile: false, parserOpts: { plugins: ['decorators-legacy'] } },
      },
    },
  },
  { files: ['{content,server/src}/**/*.js'], ignores: tests, rules: forbidImports(standIns) },
  {
    files: ['**/*.test.{js,jsx}', 'test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
