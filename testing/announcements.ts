import { AccessibilityInfo } from 'react-native';

/** Returns a list that collects each later announcement to a screen reader. */
export function recordAnnouncements(): string[] {
  const announcements: string[] = [];
  const addAnnouncement = (message: string): void => void announcements.push(message);
  const accessibilityInfo = jest.mocked(AccessibilityInfo);
  accessibilityInfo.announceForAccessibility.mockImplementation(addAnnouncement);
  accessibilityInfo.announceForAccessibilityWithOptions.mockImplementation(addAnnouncement);
  return announcements;
}
