import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, HapticsService } from '@/services/services';

// These need no VIBRATE permission and exist on every Android version. Confirm and Reject throw
// below Android 11, and Segment_Tick and Drag_Start below Android 14.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  tick: AndroidHaptics.Clock_Tick,
  'key-press': AndroidHaptics.Keyboard_Tap,
  'drag-start': AndroidHaptics.Long_Press,
  success: AndroidHaptics.Virtual_Key,
  error: AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  tick: () => selectionAsync(),
  'key-press': () => impactAsync(ImpactFeedbackStyle.Light),
  'drag-start': () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

function playEffect(effect: HapticEffect): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
      : IOS_EFFECTS[effect]();
  playback.catch((error: unknown) => console.warn(`Haptic effect ${effect} failed`, error));
}

export const deviceHaptics: HapticsService = { playEffect };
