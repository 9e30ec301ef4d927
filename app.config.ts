import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const RED = '#8B0000';
const BLUSH = '#FFE4E8';
const APP_ID = process.env.APP_ID ?? 'com.example.warehousestock';
const CAMERA_USE = 'The camera scans the barcodes on packs, bins and products.';

const config: ExpoConfig = {
  name: 'Warehouse Stock',
  slug: 'warehouse-stock',
  scheme: 'warehouse-stock',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A warehouse's own server is often plain HTTP on its own network.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'The app syncs with your warehouse’s server on this network.',
    },
  },
  android: {
    package: APP_ID,
    // A restored copy would resend another phone's queue under that phone's id.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: RED,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: RED, lang: 'en' },
  plugins: [
    'expo-router',
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'A picture that you choose becomes the logo on dispatch notes.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: BLUSH }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['./plugins/with-storage-limit', { megabytes: 512 }],
  ],
};

export default config;
