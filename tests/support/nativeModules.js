// Stand-ins for what jest-expo does not mock, or mocks with no answer.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// Under Jest, React Native gives its version as 1000.0, whose minor number modalize takes for one below 0.65.
jest.mock('react-native-modalize/lib/utils/libraries', () => ({ isBelowRN65: false, isRNGH2: () => true }));
// The stack navigator and the picker touch deprecated exports, and React Native would say so in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));
