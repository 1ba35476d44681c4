import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver speak `message` when it appears or changes. `aria-live` covers Android only. */
export function useIosAnnouncement(message: string | null): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== null)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
