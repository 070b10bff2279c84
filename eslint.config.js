const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Imports run screen -> component -> hook -> service -> device; `from` lists the layers above. */
const LAYER_ZONES = [
  { target: 'src/components', from: ['src/screens'] },
  { target: 'src/hooks', from: ['src/screens', 'src/components'] },
  {
    target: 'src/services',
    from: ['src/screens', 'src/components', 'src/hooks', 'src/context', 'src/navigation'],
  },
  { target: 'src/device', from: ['src/screens', 'src/hooks', 'src/context', 'src/services'] },
  { target: 'src/utils', from: ['src/screens', 'src/components', 'src/hooks', 'src/context'] },
].map((zone) => ({ ...zone, message: 'Imports run screen -> component -> hook -> service.' }));

const BOUNDARY_ZONES = [
  {
    target: ['src', 'App.tsx', 'index.ts'],
    from: ['benchmarks', 'dev', 'e2e', 'scripts', 'tests'],
    message: 'The shipped app must build without the development tooling.',
  },
  {
    target: ['src/screens', 'src/components', 'src/hooks', 'src/services', 'App.tsx'],
    from: ['src/device/native'],
    message: 'Native adapters are passed in by index.ts; use useDevice() or a parameter.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.cache/',
    '**/.expo/',
    '**/dist/',
    'playwright-report/',
    'server/',
    'src/types/api.generated.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', { max: 120, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'max-depth': ['error', 4],
      'no-warning-comments': 'error',
      // tsc checks these, and ESLint's versions parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, ...BOUNDARY_ZONES] }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app is written for the phone; the preview passes in its own adapters.',
        },
      ],
    },
  },
  {
    files: ['src/services/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  { files: TEST_FILES, rules: { 'max-lines-per-function': 'off' } },
  {
    // Playwright names a fixture's callback `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['**/*.config.js', 'dev/jest/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', afterEach: 'readonly', jest: 'readonly' },
    },
  },
]);
