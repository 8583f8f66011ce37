import { RateLimiterPostgres } from "rate-limiter-flexible";
import { Refusal } from "../refusal.js";
import { hashToken } from "./secrets.js";

const WINDOW_SECONDS = 15 * 60;

function createLimit(pool, name, points) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: WINDOW_SECONDS,
  });
  const turns = new Map();

  /** Uses up one try, and gives the seconds to wait if none was left. */
  async function spend(account) {
    try {
      await limiter.consume(hashToken(account));
      return 0;
    } catch (outcome) {
      if (outcome instanceof Error) throw outcome;
      return Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
    }
  }

  async function spendOrRefuse(account) {
    const retryAfter = await spend(account);
    if (retryAfter === 0) return;
    const minutes = Math.ceil(retryAfter / 60);
    const reason = `Too many attempts. Try again in ${minutes} minute${minutes === 1 ? "" : "s"}.`;
    throw new Refusal(429, "too_many_attempts", reason, { retryAfter });
  }

  const clear = (account) => limiter.delete(hashToken(account));

  /**
   * Runs `check`, which throws on a wrong guess. The try is spent first, so that guesses sent at
   * once can't outrun the limit, and one account's tries take turns, so that right ones never hit it.
   */
  function attempt(account, check) {
    const run = async () => {
      await spendOrRefuse(account);
      const result = await check();
      await clear(account);
      return result;
    };
    const turn = (turns.get(account) ?? Promise.resolve()).then(run, run);
    turns.set(account, turn);
    return turn.finally(() => turns.get(account) === turn && turns.delete(account));
  }

  return { spend, spendOrRefuse, attempt, clear };
}

/** Limits are per account, never per address: a whole dock shares one. */
export const createLimits = (pool) => ({
  passwords: createLimit(pool, "password", 10),
  codes: createLimit(pool, "code", 10),
  codeMails: createLimit(pool, "code-mail", 10),
  resets: createLimit(pool, "reset", 3),
});
