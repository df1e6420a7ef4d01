const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The directories of `src/`, top layer first. A layer imports only itself and those below it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'sync',
  'auth',
  'ui',
  'theme',
  'api',
  'platform',
  'lib',
];

/** The directories of `src/features/`, top tier first. A feature imports only the tiers below it. */
const FEATURE_TIERS = [
  ['joining'],
  ['account', 'appearance', 'dashboard', 'notifications', 'plans', 'reports', 'sessionRpe'],
  ['import', 'sessions', 'signIn', 'staff', 'teamSettings', 'weeklySummary'],
  ['passkeys', 'plannedLoad', 'players'],
  ['alerts', 'availability', 'invites', 'tags'],
  ['load', 'wellnessHistory'],
  ['rpe', 'wellness'],
  ['bodyMap', 'outbox', 'playerHome', 'teams'],
  ['forms', 'photos'],
];

const featureZones = FEATURE_TIERS.flatMap((tier, index) =>
  tier.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_TIERS.slice(index + 1).flat()],
    message: `src/features/${feature} must import only features of a lower tier in FEATURE_TIERS.`,
  })),
);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}/{*,!(__tests__)/**}`,
  from: ['./src/*.{ts,tsx}', ...LAYERS.slice(0, index + 1).map((upper) => `./src/${upper}/**`)],
  message: `src/${layer} must not import a higher layer.`,
}));

const productionZone = {
  target: ['./index.ts', './src/*.{ts,tsx}', './src/**/!(__tests__)/*'],
  from: ['./dev/**', './e2e/**', './testSupport/**'],
  message: 'Production code must not import development code.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'src/api/generated', 'playwright-report', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // React Navigation's root type is declared by merging an empty interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, productionZone] },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
