import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say `text` when the component mounts and each time that `text` changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
