import type { ExpoConfig } from 'expo/config';

// Expo reads this file on its own, so the theme's band and brand colours are repeated here.
const BAND = '#362315';
const BRAND = '#96561a';

const APP_ID = 'app.caplamp';

const config: ExpoConfig = {
  name: 'Caplamp',
  slug: 'caplamp',
  description: 'Fleet, workforce and production tracker for underground mines',
  scheme: 'caplamp',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BAND,
  primaryColor: BRAND,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Caplamp reaches your mine’s server over the site network.',
    },
  },
  android: {
    package: APP_ID,
    // A restored backup would carry one device's records and unsent changes onto another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BAND,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: BAND },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: BAND }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND, defaultChannel: 'orders' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
  ],
};

export default config;
