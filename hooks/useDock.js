import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { useServices } from "./useServices.js";
import { useView } from "./useView.js";

/** The signed-in user's engine. A screen keeps the one it started with while it is being closed. */
export function useDock() {
  const { phone } = useServices();
  return useState(() => phone.state.get().dock)[0];
}

export const useSyncStatus = () => useView(useDock().status, { live: useIsFocused() });

export function useQueueRows(search) {
  const dock = useDock();
  const rows = useView(dock.rows, { live: useIsFocused() });
  const text = useDeferredValue(search);
  const [listsLoaded, setListsLoaded] = useState(false);
  useEffect(() => {
    if (text) dock.loadLists().then(() => setListsLoaded(true));
  }, [dock, text]);
  return useMemo(
    () => ({ rows: dock.search(rows, text), searching: Boolean(text) && !listsLoaded }),
    [dock, rows, text, listsLoaded],
  );
}
