// Expo's command line, with no account, no network and no telemetry.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
createRequire(import.meta.url)('expo/bin/cli');
