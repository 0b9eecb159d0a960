import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** By default, VoiceOver cuts off one announcement with the next. */
function queueAnnouncement(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      queueAnnouncement(message);
    }
  }, [message]);
}
