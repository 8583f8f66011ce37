import { createCell } from "../view.js";

const KEY = "v1:preferences";
const DEFAULTS = { sound: true, cameraOn: true, twoD: false, zoomStep: 0 };

/** How this phone scans, whoever is signed in. */
export function createPreferences(storage) {
  const view = createCell(DEFAULTS);
  const take = (changes) => view.set({ ...view.get(), ...changes });
  // Where storage fails, the defaults or the change still hold until the app is closed.
  return {
    view,
    load: () =>
      storage
        .getItem(KEY)
        .then(JSON.parse)
        .then(take, () => {}),
    change(changes) {
      take(changes);
      storage.setItem(KEY, JSON.stringify(view.get())).catch(() => {});
    },
  };
}
