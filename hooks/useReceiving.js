import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useDock } from "./useDock.js";
import { useView } from "./useView.js";

/** Holds a booking open while the screen is mounted. Gives its state and what can be done to it. */
export function useReceiving(bookingId) {
  const dock = useDock();
  const receiving = useMemo(() => dock.receiving(bookingId), [dock, bookingId]);
  useEffect(() => receiving.hold(), [receiving]);
  return { receiving, state: useView(receiving.state, { live: useIsFocused() }) };
}
