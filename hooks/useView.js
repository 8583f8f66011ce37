import { useSyncExternalStore } from "react";

const ignoreChanges = () => () => {};

/** A view's value. A screen that is covered passes `live: false`, and costs nothing per scan. */
export const useView = (view, { live = true } = {}) =>
  useSyncExternalStore(live ? view.subscribe : ignoreChanges, view.get);
