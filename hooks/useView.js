import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

export const useView = (view) => useSyncExternalStore(view.subscribe, view.get);

/**
 * A view that changes with every scan. It is drawn just after the scan's banner, once for changes
 * that come together, and not at all while its screen is covered.
 */
export function useBusyView(view) {
  const inFront = useIsFocused();
  const subscribe = useCallback(
    (redraw) => {
      let timer = null;
      const unsubscribe = view.subscribe(() => {
        if (!inFront) return;
        timer ??= setTimeout(() => {
          timer = null;
          redraw();
        });
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [view, inFront],
  );
  return useSyncExternalStore(subscribe, view.get);
}
