import { LIMITS, cutText } from "@tallybay/rules";
import { useEffect } from "react";
import { useDock } from "./useDock.js";
import { useSharedField } from "./useGun.js";

// Long enough for a gun's read to arrive whole in a note that is already full.
const CUT_AFTER_MS = 150;

const drafts = new Map();

/** The close summary's note. It is still there after going back to scan one more carton. */
export function useNoteDraft(bookingId, onRead) {
  const key = `${useDock().user.id} ${bookingId}`;
  const { text: typed, replace, props } = useSharedField({ initial: drafts.get(key), onRead });
  const text = cutText(typed, LIMITS.noteLength);

  useEffect(() => {
    drafts.set(key, text);
    if (text === typed) return undefined;
    const timer = setTimeout(() => replace(text), CUT_AFTER_MS);
    return () => clearTimeout(timer);
  }, [key, text, typed, replace]);

  return { text, props, discard: () => drafts.delete(key) };
}
