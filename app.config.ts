import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.salesreceipt';
const GREEN = '#006C4C';

const config: ExpoConfig = {
  name: 'Sales Receipt',
  slug: 'sales-receipt',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GREEN },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: GREEN,
        dark: { backgroundColor: '#0F1512' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'The photo that you pick is printed on your receipts as your logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    './plugins/withNoDataTransfer',
    './plugins/withErrorCodes',
  ],
};

export default config;
