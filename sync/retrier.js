const BACKOFF_MS = [5000, 15000, 60000, 300000];

/**
 * Runs `task` on request, one run at a time, and again with backoff while it fails. With `repeatMs`
 * it also runs that long after each success.
 */
export function createRetrier({
  clock,
  task,
  repeatMs,
  onChange = () => {},
  onRecovery = () => {},
}) {
  let running = null;
  let next = null;
  let requested = false;
  let failures = 0;
  let error = null;
  let timer = null;
  let stopped = false;

  function settle(failure) {
    const recovered = failures > 0 && !failure;
    [running, error, failures] = [null, failure, failure ? failures + 1 : 0];
    if (stopped) return;
    const backoffMs = BACKOFF_MS[Math.min(failures, BACKOFF_MS.length) - 1];
    const waitMs = failure ? Math.max(backoffMs, failure.retryAfterMs ?? 0) : repeatMs;
    if (waitMs) timer = clock.setTimeout(now, waitMs);
    if (requested && !failure && !next) now();
    onChange();
    if (recovered) onRecovery();
  }

  /** Runs whatever the backoff. Resolves when a run that began after this call has ended. */
  function now() {
    if (stopped) return Promise.resolve();
    if (running) {
      next ??= running.then(() => {
        next = null;
        return running ?? now();
      });
      return next;
    }
    clock.clearTimeout(timer);
    requested = false;
    running = task().then(() => settle(null), settle);
    onChange();
    return running;
  }

  return {
    now,
    /** Runs unless it is backing off. */
    request() {
      if (running) requested = true;
      else if (failures === 0) now();
    },
    isRunning: () => running !== null,
    lastError: () => error,
    stop() {
      stopped = true;
      clock.clearTimeout(timer);
    },
  };
}
