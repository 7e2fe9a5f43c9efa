const expoPreset = require('jest-expo/jest-preset');

// Packages outside React Native's naming pattern that ship untranspiled code or assets.
const EXTRA_TRANSFORMED_PACKAGES = ['@lobehub', '@shopify', '@kingstinct'];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch,
    // Vitest runs these, since they need no React Native.
    testPathIgnorePatterns: ['/src/(constants|locales|stores)/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/test/jestSetup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${EXTRA_TRANSFORMED_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  // Screens are the same on both platforms, while the device adapters run on each.
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    createProject('android', [
      '<rootDir>/src/services/**/*.test.{ts,tsx}',
      '<rootDir>/src/**/*.android.test.{ts,tsx}',
      '!**/*.ios.test.*',
    ]),
  ],
};
