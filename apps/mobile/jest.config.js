const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@formatjs',
  'standard-navigation',
  'react-error-boundary',
  'color',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/testSupport/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/testSupport/setUpTests.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file also loads and transforms the app.
  testTimeout: 60_000,
};
