import { createCell } from "../sync/view.js";
import { signal } from "../utils/feedback.js";
import { useLatest } from "./useLatest.js";
import { useServices } from "./useServices.js";
import { useView } from "./useView.js";

export function usePreferences() {
  const { preferences } = useServices();
  return [useView(preferences.view), preferences.change];
}

const torch = createCell(false);

/** The torch comes back on after a look at another tab, but not after a restart. */
export const useTorch = () => [useView(torch), torch.set];

/** Gives a result's vibration, and its tone unless sound is off. */
export function useSignal() {
  const [{ sound }] = usePreferences();
  return useLatest((name) => signal(name, { sound }));
}
