import * as Haptics from 'expo-haptics';

import { describeOnPlatform } from '@testing/describe-on-platform';

import { deviceHaptics } from './device-haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

describeOnPlatform('android', () => {
  test.each([
    ['tick', 'clock-tick'],
    ['key-press', 'keyboard-tap'],
    ['drag-start', 'long-press'],
    ['success', 'virtual-key'],
    ['error', 'long-press'],
  ] as const)('plays %s as %s, which every Android version has', (effect, expectedConstant) => {
    deviceHaptics.playEffect(effect);

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedConstant);
  });
});

describeOnPlatform('ios', () => {
  test('plays a tick as selection feedback', () => {
    deviceHaptics.playEffect('tick');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('plays an error as notification feedback', () => {
    deviceHaptics.playEffect('error');

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('error');
  });
});

test('logs a native failure instead of throwing it', async () => {
  const nativeError = new Error('No haptics engine');
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(Haptics.selectionAsync).mockRejectedValueOnce(nativeError);
  jest.mocked(Haptics.performAndroidHapticsAsync).mockRejectedValueOnce(nativeError);

  deviceHaptics.playEffect('tick');
  await Promise.resolve();

  expect(warningSpy).toHaveBeenCalledWith('Haptic effect tick failed', nativeError);
});
