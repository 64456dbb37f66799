import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

import packageLock from './package-lock.json';

type ColorResources = { resources: { color: object[] } };

type NativeConfig = {
  android: { manifest: AndroidManifest; colors: ColorResources; colorsNight: ColorResources };
  ios: { infoPlist: InfoPlist; expoPlist: object };
};

function introspectConfig(appVariant: string | undefined): NativeConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [],
    );
}

function listRequestedPermissions({ android }: NativeConfig) {
  const permissionNames = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') {
      permissionNames.delete(attributes['android:name']);
    } else {
      permissionNames.add(attributes['android:name']);
    }
  }
  return [...permissionNames];
}

describe('with no APP_VARIANT', () => {
  const config = introspectConfig(undefined);
  const { infoPlist, expoPlist } = config.ios;
  const application = config.android.manifest.manifest.application?.[0];

  test('requests no Android permission', () => {
    expect(listRequestedPermissions(config)).toEqual([]);
  });

  test('turns Android backup off', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  test('turns over-the-air updates off', () => {
    expect(expoPlist).toMatchObject({ EXUpdatesEnabled: false });
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('has no permission, network or development key in Info.plist', () => {
    const keyPattern = /UsageDescription|Bonjour|TransportSecurity|DEV_CLIENT|EXDev/;

    expect(Object.keys(infoPlist).filter((key) => keyPattern.test(key))).toEqual([]);
  });

  test('does not register the URL scheme of the development client', () => {
    expect(JSON.stringify([infoPlist, application])).not.toContain('exp+units');
  });

  test('is named Units on the home screen', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Units');
  });

  test('adopts the iOS scene life cycle', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test.each([
    ['colors', LIGHT_THEME],
    ['colorsNight', DARK_THEME],
  ] as const)('gives the splash screen the theme background in %s', (resourceName, theme) => {
    expect(config.android[resourceName].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: theme.colors.background,
    });
  });
});

describe('with APP_VARIANT=development', () => {
  const config = introspectConfig('development');

  test('requests INTERNET on Android', () => {
    expect(listRequestedPermissions(config)).toContain('android.permission.INTERNET');
  });

  test('can discover Metro on iOS', () => {
    expect(config.ios.infoPlist.NSBonjourServices).toEqual(['_expo._tcp']);
  });
});
