import { setTimeout as sleep } from "node:timers/promises";

/** Runs `check` until it stops throwing, and gives what it returns. */
export async function eventually(check, timeoutMs = 30000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
