export default {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
};
