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

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}/{*,!(__tests__)/**}`,
  from: ['./src/*.{ts,tsx}', ...LAYERS.slice(0, index + 1).map((upper) => `./src/${upper}/**`)],
  message: `src/${layer} must not import a higher layer.`,
}));

const productionZone = {
  target: ['./index.ts', './src/**'],
  from: ['./dev/**', './e2e/**'],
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
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, productionZone] },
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
