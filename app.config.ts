// Expo configuration of the released app.
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tern',
  slug: 'tern',
  scheme: 'tern',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.tern.messenger',
    supportsTablet: true,
    infoPlist: {
      NSPhotoLibraryUsageDescription: 'Tern opens your photos so that you can send one or set your picture.',
      NSLocalNetworkUsageDescription: 'Tern connects a call directly when you are both on the same network.',
      NSPhotoLibraryAddUsageDescription: 'Tern adds an image to your photos when you save it.',
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: 'app.tern.messenger',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0D7BC5' },
    blockedPermissions: ['android.permission.CAMERA', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  plugins: [
    'expo-font',
    'expo-asset',
    'expo-image',
    'expo-localization',
    'expo-notifications',
    '@config-plugins/react-native-webrtc',
    ['expo-audio', { microphonePermission: 'Tern uses the microphone for calls and voice messages.' }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: '#0D7BC5' }],
    './plugins/withAsyncStorageSize',
    './plugins/withCallForegroundService',
  ],
};

export default config;
