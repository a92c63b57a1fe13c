// Runs the Expo CLI with no telemetry and no calls to Expo's servers.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';
await import('expo/bin/cli');
