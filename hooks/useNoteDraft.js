import { useEffect } from "react";
import { useDock } from "./useDock.js";
import { useSharedField } from "./useGun.js";

const drafts = new Map();

/** The close summary's note. It is still there after going back to scan one more carton. */
export function useNoteDraft(bookingId) {
  const key = `${useDock().user.id} ${bookingId}`;
  const field = useSharedField(drafts.get(key));
  useEffect(() => {
    drafts.set(key, field.text);
  }, [key, field.text]);
  return { ...field, discard: () => drafts.delete(key) };
}
