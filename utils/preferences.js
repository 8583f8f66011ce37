import { createView } from "../sync/view.js";

const KEY = "v1:preferences";
const DEFAULTS = { sound: true, cameraOn: true, twoD: false, zoomStep: 0 };

/** How this phone scans, whoever is signed in. */
export function createPreferences(storage) {
  let values = DEFAULTS;
  const view = createView(() => values);
  function take(changes) {
    values = { ...values, ...changes };
    view.invalidate();
  }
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
      storage.setItem(KEY, JSON.stringify(values)).catch(() => {});
    },
  };
}
