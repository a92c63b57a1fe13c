// The size of the app's window, which a keyboard does not change.
export { useSafeAreaFrame as default } from 'react-native-safe-area-context';
