import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say `words` when they appear, and again for each new `occasion`. */
export function useAnnouncement(words, occasion) {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words, occasion]);
}
