import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import packageJson from './package.json';

/** Only this variant can reach the network, which it needs to load the bundle from Metro. */
const IS_DEVELOPMENT_VARIANT = process.env.APP_VARIANT === 'development';

const APPLICATION_ID = IS_DEVELOPMENT_VARIANT ? 'app.units.converter.dev' : 'app.units.converter';

// Colors of src/theme/themes.ts, which Expo's config loader cannot import.
const LIGHT_BACKGROUND_COLOR = '#F2EBDC';
const DARK_BACKGROUND_COLOR = '#171613';
const ACCENT_FILL_COLOR = '#C79F4B';

/** Added by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
];

const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Expo's template and expo-dev-client add these keys to every variant. */
function removeLocalNetworkKeys(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSAppTransportSecurity;
    delete plistConfig.modResults.NSBonjourServices;
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    return plistConfig;
  });
}

const config: ExpoConfig = {
  name: IS_DEVELOPMENT_VARIANT ? 'Units Dev' : 'Units',
  slug: 'units',
  version: packageJson.version,
  scheme: 'units',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_FILL_COLOR,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: IS_DEVELOPMENT_VARIANT
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { root: './src/app', sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT_VARIANT }],
    // The app is in English, so a right-to-left device must not mirror the keypad and ruler.
    ['expo-localization', { supportsRTL: false }],
    // Without scene support, a build made with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 288,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default IS_DEVELOPMENT_VARIANT ? config : removeLocalNetworkKeys(config);
