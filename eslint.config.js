const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

/** The top-level directories that each source directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  constants: [],
  lib: ['domain'],
  store: ['lib', 'domain'],
  device: ['lib', 'domain'],
  contexts: ['constants', 'lib', 'domain'],
  components: ['contexts', 'constants', 'lib', 'domain'],
  hooks: ['store', 'contexts', 'constants', 'lib', 'domain'],
  app: ['components', 'hooks', 'contexts', 'constants', 'lib', 'domain'],
  server: ['domain'],
  admin: ['domain'],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'bench', 'e2e'];

/** Modules that only `device/` may import. Everything else reaches them through `Services`. */
const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-crypto',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-speech-recognition',
];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
  target: `./${directory}`,
  from: DIRECTORIES.filter((other) => other !== directory && !allowed.includes(other)).map(
    (other) => `./${other}`,
  ),
  message: `${directory}/ may import only: ${allowed.join(', ') || 'itself'}.`,
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    // Dependencies are not parsed: tsc checks the names imported from them.
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@home-care-clock/**', group: 'external' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...importZones, { target: ['./index.ts', './register-app.tsx'], from: './dev' }],
        },
      ],
      'local/no-import-cycle': 'error',
    },
    plugins: { local: { rules: { 'no-import-cycle': require('./dev/eslint/no-import-cycle') } } },
  },
  {
    files: ['{app,components,constants,contexts,hooks}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...DEVICE_MODULES, 'expo-constants'] }],
    },
  },
  {
    files: ['{domain,lib,store}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', '@react-native*', 'expo*'],
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
]);
