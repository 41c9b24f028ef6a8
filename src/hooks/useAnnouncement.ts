import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say `text` when the component mounts and each time that `text` changes. Null says nothing. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
