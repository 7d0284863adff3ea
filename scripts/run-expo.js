// Runs the Expo CLI offline and forwards all arguments.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE = '1';
// Without this the CLI downloads its DevTools shell and advertises itself over mDNS.
process.env.EXPO_UNSTABLE_HEADLESS = '1';

require('expo/bin/cli');
