import { useEffect, useState } from "react";
import { useDock } from "./useDock.js";
import { useLatest } from "./useLatest.js";

const MISS_SHOWN_MS = 5000;

/** Looks a read up in the cached lists, and calls `onFound` with the bookings it could be for. */
export function useCartonFinder(onFound) {
  const dock = useDock();
  const [missed, setMissed] = useState(null);

  useEffect(() => {
    if (missed === null) return undefined;
    const timer = setTimeout(() => setMissed(null), MISS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [missed]);

  const find = useLatest(async (read, { quietly = false } = {}) => {
    const bookings = await dock.bookingsOfRead(read);
    setMissed(bookings.length === 0 && !quietly ? read : null);
    const open = bookings.filter(({ status }) => status === "open");
    if (bookings.length > 0) onFound(open.length > 0 ? open : bookings, read);
  });

  return { find, miss: missed !== null && "No booking at the dock lists that barcode" };
}
