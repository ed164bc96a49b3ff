import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message`. On a phone, `role="alert"` announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
