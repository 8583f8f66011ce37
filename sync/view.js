/** A value that is worked out only when someone looks, in the shape React's external stores have. */
export function createView(compute) {
  const listeners = new Set();
  let value;
  let stale = true;
  return {
    get() {
      if (stale) value = compute(value);
      stale = false;
      return value;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    invalidate() {
      stale = true;
      for (const listener of [...listeners]) listener();
    },
  };
}

/** `previous` if `next` has the same fields, so that nothing re-renders for it. */
export const keepIfSame = (previous, next) =>
  previous && Object.keys(next).every((field) => previous[field] === next[field]) ? previous : next;

/** A view of a value that is simply set. */
export function createCell(value) {
  const view = createView(() => value);
  function set(next) {
    value = next;
    view.invalidate();
  }
  return { get: view.get, subscribe: view.subscribe, set };
}
