import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

const toMobilePaths = (directories) => directories.map((name) => `./mobile/src/${name}`);
const CORE_DIRECTORIES = ['auth', 'sync', 'bluetooth', 'activity', 'api', 'device'];

// Each zone forbids `target` to import `from`.
const IMPORT_ZONES = [
  { target: './domain', from: ['./mobile', './server', './dev', './test'] },
  { target: './server', from: ['./mobile', './dev', './test'] },
  { target: './mobile', from: ['./server', './dev', './test'] },
  { target: './dev', from: ['./test'] },
  {
    target: toMobilePaths(CORE_DIRECTORIES),
    from: toMobilePaths(['app', 'features', 'services', 'ui', 'platform']),
  },
  {
    target: toMobilePaths(['services', 'ui']),
    from: toMobilePaths(['app', 'features', 'platform', 'api']),
  },
  { target: toMobilePaths(['ui']), from: toMobilePaths(['services']) },
  { target: toMobilePaths(['features']), from: toMobilePaths(['app', 'platform', 'api']) },
  { target: toMobilePaths(['app']), from: toMobilePaths(['platform', 'api']) },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '{mobile,dev}/{ios,android}', 'test-results']),
  expoConfig,
  {
    // TypeScript and the bundlers already resolve every import.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { rules: { 'no-nested-ternary': 'error', 'react/jsx-no-leaked-render': 'error' } },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['{domain,server,mobile,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // An SVG rectangle's own x and y inherit the deprecation of the transform props x and y.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}', 'dev/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: 'crypto', message: HERMES_MESSAGE },
        ...['__DEV__', 'window', 'document', 'localStorage'].map((name) => ({
          name,
          message: 'The same code runs on the phone and in the preview. Pass a service instead.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: CORE_DIRECTORIES.map((name) => `mobile/src/${name}/**`),
    rules: { 'no-restricted-imports': ['error', { paths: ['react', 'react-native', 'zustand'] }] },
  },
);
