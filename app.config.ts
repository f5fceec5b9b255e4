// Expo configuration of the released app.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import englishSettings from './src/i18n/locales/en/settings.json';

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

/** The keys of `settings.permissionPrompts` are Info.plist keys. Android words its own prompts. */
function readPermissionPrompts(language: string): Record<string, string> {
  const settings = JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, language, 'settings.json'), 'utf8'));
  return { ...englishSettings.permissionPrompts, ...settings.permissionPrompts };
}

const locales = Object.fromEntries(
  readdirSync(LOCALES_DIRECTORY)
    .filter((language) => language !== 'en')
    .map((language) => [language, { ios: readPermissionPrompts(language) }]),
);

/** Invitation links to this host open in the phone app. */
const appUrl = process.env.EXPO_PUBLIC_APP_URL?.trim();
const linkHosts = appUrl ? [new URL(appUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Tern',
  slug: 'tern',
  scheme: 'tern',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales,
  ios: {
    bundleIdentifier: 'app.tern.messenger',
    supportsTablet: true,
    ...(appUrl && { associatedDomains: linkHosts.map((host) => `applinks:${host}`) }),
    infoPlist: {
      ...englishSettings.permissionPrompts,
      CFBundleAllowMixedLocalizations: true,
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: 'app.tern.messenger',
    allowBackup: false,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/invite' },
    })),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0D7BC5' },
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: ['android.permission.CAMERA', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  plugins: [
    'expo-font',
    'expo-asset',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', ...Object.keys(locales)] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0D7BC5' }],
    '@config-plugins/react-native-webrtc',
    [
      'expo-audio',
      {
        microphonePermission: englishSettings.permissionPrompts.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: '#0D7BC5' }],
    './plugins/withAsyncStorageSize',
    './plugins/withForegroundService',
    './plugins/withMediaBackupExclusion',
  ],
};

export default config;
