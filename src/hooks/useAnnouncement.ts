import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack read `text` when it appears or changes. A live region that has just mounted is not read. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
