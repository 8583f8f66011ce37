import { findSscc, normaliseCode } from "@tallybay/rules";

const OUT_OF_VIEW_MS = 1500;
const CARTON_HOLD_MS = 2000;
// A label's barcodes all arrive within about this long, in any order.
const SAME_LABEL_MS = 600;

/**
 * Decides which reads from the camera and a gun reach `read`, and when `show(result, { silent })`
 * gets their results: a label in view gives one, and its other barcodes never drown out its carton.
 */
export function createPresenter({ clock, read, show }) {
  const inView = new Map();
  let cartonAt = -Infinity;
  let heldTimer = null;

  const since = (time) => Math.abs(clock.now() - time);

  function hold(result, ms, options) {
    clock.clearTimeout(heldTimer);
    heldTimer = clock.setTimeout(() => show(result, options), ms);
  }

  function present(result, { silent = false } = {}) {
    clock.clearTimeout(heldTimer);
    cartonAt = clock.now();
    show(result, { silent });
  }

  /** Tells whether the doubtful read was taken up. */
  function presentDoubtful(result) {
    if (since(cartonAt) >= CARTON_HOLD_MS) {
      hold(result, SAME_LABEL_MS, { silent: false });
      return true;
    }
    // A pull of its own was meant, so it is offered once the carton's result has had its time.
    if (result.source === "scanner" && since(cartonAt) >= SAME_LABEL_MS) {
      hold(result, CARTON_HOLD_MS - since(cartonAt), { silent: true });
    }
    return false;
  }

  async function fromCamera(rawValue, { paused = false } = {}) {
    for (const [key, { at }] of inView) if (since(at) > OUT_OF_VIEW_MS) inView.delete(key);
    const key = findSscc(rawValue) ?? normaliseCode(rawValue);
    const seen = inView.get(key);
    if (seen) {
      seen.at = clock.now();
      if (seen.isCarton) {
        cartonAt = seen.at;
        clock.clearTimeout(heldTimer);
      }
      if (!seen.passedOver || since(cartonAt) < CARTON_HOLD_MS) return;
    }
    if (paused) return;

    const sighting = { at: clock.now() };
    inView.set(key, sighting);
    const result = await read(rawValue, "camera");
    sighting.isCarton = result.kind !== "doubtful";
    if (sighting.isCarton) present(result);
    else sighting.passedOver = !presentDoubtful(result);
  }

  async function fromGun(rawValue) {
    const result = await read(rawValue, "scanner");
    if (result.kind === "doubtful") presentDoubtful(result);
    else present(result);
  }

  return { fromCamera, fromGun, present, stop: () => clock.clearTimeout(heldTimer) };
}
