module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
    // opencc-js publishes its dictionaries as ES modules only.
    transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map(
      (pattern) => `${pattern}(?!opencc-js)`,
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/native/support/noStyles.js', '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/support/nativeModules.ts'],
  })),
};
