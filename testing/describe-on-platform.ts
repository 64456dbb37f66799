import { Platform } from 'react-native';

/** Defines tests that exist only in the Jest project of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
