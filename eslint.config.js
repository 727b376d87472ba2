const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

// A module may import only from entries below its own, which also rules out cycles between features.
const LAYERS = ['app', 'features', 'components', 'hooks', 'sync', 'api', 'database', 'services', 'domain', 'constants'];
const FEATURES = [
  'shell',
  'settings',
  'today',
  'train',
  'progress',
  'workout-import',
  'meal-plan',
  'planner',
  'cooking',
  'shopping',
  'check-in',
  'adapt',
  'runs',
  'programs',
  'workouts',
  'rest-timer',
  'reminders',
  'recipe-editor',
  'recipes',
  'plan-entries',
  'pantry',
  'ingredients',
  'photos',
  'feedback',
  'account',
  'auth',
  'profile',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'benchmarks/**'];

function listPrecedingEntries(entries, entry) {
  return entries.slice(0, entries.indexOf(entry));
}

function restrictImports(directory, higherDirectories, extraPatterns = []) {
  const patterns = [
    { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
    { regex: '^@test/', message: 'Source must not import test code.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
    },
    { regex: '^date-fns$', allowTypeImports: true, message: 'Import date-fns/<name>: the index bundles everything.' },
    { regex: '^zod$', message: 'Import zod/v3: the main entry bundles every locale.' },
    ...higherDirectories.map((higherDirectory) => ({
      regex: `^@/${higherDirectory}/(?!generated/)`,
      message: `${directory} is below ${higherDirectory} in the import order.`,
    })),
    ...extraPatterns,
  ];
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'server',
    'test-results',
    'screenshots',
    'src/api/generated',
    'src/database/migrations',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // Playwright requires a destructured first parameter, also for a fixture that uses no other.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, groups: ['builtin', 'external', 'internal'] }],
      // tsc checks these, and they are slow because they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
    settings: { 'import/internal-regex': '^@(/|assets/|test/)' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...LAYERS.map((layer) => restrictImports(layer, listPrecedingEntries(LAYERS, layer))),
  restrictImports('domain', listPrecedingEntries(LAYERS, 'domain'), [
    { regex: '^(react|expo|@tanstack|jotai)', message: 'domain holds pure rules: no React and no I/O.' },
  ]),
  ...FEATURES.map((feature) =>
    restrictImports(`features/${feature}`, [
      'app',
      ...listPrecedingEntries(FEATURES, feature).map((name) => `features/${name}`),
    ])
  ),
]);
