import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Makes a screen reader speak `message`. At the default priority, VoiceOver cuts it off to read the
 * pressed button or the next screen.
 */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
      priority: 'high',
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
