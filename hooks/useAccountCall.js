import { useRef, useState } from "react";
import { hasNoNetwork } from "../utils/network.js";

/**
 * Runs one call of a sign-in form at a time. `error` is the server's reason, or `offlineMessage`
 * where there is no connection.
 */
export function useAccountCall(offlineMessage) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const running = useRef(false);

  async function run(call) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      if (await hasNoNetwork()) setError(offlineMessage);
      else await call();
    } catch (failure) {
      setError(failure.status === null ? offlineMessage : failure.message);
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, error, setError, run };
}
