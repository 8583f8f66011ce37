import { cleanText, normaliseEmail } from "@tallybay/rules";
import { enqueue } from "../jobs/enqueue.js";
import { findAccount } from "./account.js";
import { startChallenge } from "./challenges.js";
import { passwordMatches } from "./passwords.js";
import { startSession, wrongCredentials } from "./sessions.js";

const addressOf = (typed) => normaliseEmail(cleanText(typed));

export async function signIn(services, typedEmail, password) {
  const email = addressOf(typedEmail);
  const account = await services.limits.passwords.attempt(email, async () => {
    const found = await findAccount(services.pool, { email });
    if (await passwordMatches(found?.passwordHash, password)) return found;
    throw wrongCredentials();
  });
  return account.mfaRequired ? startChallenge(services, account) : startSession(services, account);
}

/**
 * Queues a reset mail, or gives the seconds until this address may ask again. The account is looked
 * up only by the job, so neither the answer nor its timing says whether one exists.
 */
export async function requestReset({ pool, limits }, typedEmail) {
  const email = addressOf(typedEmail);
  const retryAfter = await limits.resets.spend(email);
  if (retryAfter === 0) await enqueue(pool, "mailLink", { email, purpose: "reset" });
  return retryAfter;
}
