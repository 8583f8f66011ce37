import { useEffect, useMemo } from "react";
import { useDock } from "./useDock.js";
import { useBusyView } from "./useView.js";

/** Holds a booking open while the screen is mounted. Gives its state and what can be done to it. */
export function useReceiving(bookingId) {
  const dock = useDock();
  const receiving = useMemo(() => dock.receiving(bookingId), [dock, bookingId]);
  useEffect(() => receiving.hold(), [receiving]);
  return { receiving, state: useBusyView(receiving.state) };
}
