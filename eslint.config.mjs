import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const LUCIDE_BARRELS = ['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
  name,
  allowTypeImports: true,
  message: "The barrel adds 2 MB to the bundle. Import 'lucide-react-native/icons/<name>'.",
}));
const PLATFORM_IMPORT = {
  name: 'react-native',
  importNames: ['Platform'],
  message: 'Platform differences belong behind an interface in src/services.',
};
const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use AppText, which applies the font and the theme.',
};

// Node and Chromium have these APIs, so no test would detect their use.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'globalThis', property: 'crypto' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const restrictImports = (...paths) => ({
  'no-restricted-imports': ['error', { paths: [...LUCIDE_BARRELS, ...paths] }],
});

export default defineConfig(
  globalIgnores(['android', 'build', 'coverage', 'playwright-report', 'test-results', '.expo']),
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...restrictImports(),
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // `async` without `await` turns a throw into the rejection that a service interface specifies.
      '@typescript-eslint/require-await': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      ...restrictImports(PLATFORM_IMPORT, RAW_TEXT_IMPORT),
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
    },
  },
  {
    files: ['src/components/AppText.tsx'],
    rules: restrictImports(PLATFORM_IMPORT),
  },
);
