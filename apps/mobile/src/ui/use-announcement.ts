import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a phone's screen reader speak `message`. Only browsers announce the alert role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
