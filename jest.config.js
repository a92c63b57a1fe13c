// The engine and the stores run in plain Node. The whole app runs under jest-expo, once for each phone platform.
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/nativeModules.js'],
  // As Metro does it, with the React Compiler.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: ['/node_modules/(?!@?react-native|@?expo|@react-navigation)'],
});

export default {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.js', '!**/native/**'],
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
      restoreMocks: true,
    },
    phone('ios'),
    phone('android'),
  ],
};
