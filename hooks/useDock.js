import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { useServices } from "./useServices.js";
import { useBusyView } from "./useView.js";

/** The signed-in user's engine. A screen keeps the one it started with while it is being closed. */
export function useDock() {
  const { phone } = useServices();
  return useState(() => phone.state.get().dock)[0];
}

export const useSyncStatus = () => useBusyView(useDock().status);

export function useQueueRows(search) {
  const dock = useDock();
  const rows = useBusyView(dock.rows);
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
