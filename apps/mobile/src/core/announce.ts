import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say this. A browser's says what has the role of alert or status. */
export function announce(text: string): void {
  if (Platform.OS === 'web') return;
  // Unless it is queued, VoiceOver cuts it off to read the control that has just taken the focus.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces the text when it appears, and again whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
