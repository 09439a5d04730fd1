import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

const ANNOUNCEMENT_DEBOUNCE_MS = 400;

/**
 * Speaks `message` through VoiceOver or TalkBack once it has stopped changing. It does nothing in a
 * browser, where the element needs the "status" or "alert" role instead.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
