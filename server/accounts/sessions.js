import { gathering } from "../database/gather.js";
import { Refusal } from "../refusal.js";
import { hashToken, newToken } from "./secrets.js";

const DAY_MS = 86400000;
// Use is noted at most this often, as a share of the idle time: every two minutes of 14 days.
const TOUCH_SHARE = 0.0001;

export const idleSince = ({ clock, settings }, share = 1) =>
  new Date(clock.now() - settings.sessionIdleDays * DAY_MS * share);

export const wrongCredentials = () =>
  new Refusal(401, "wrong_credentials", "E-mail or password is incorrect");

export async function startSession({ pool, clock }, account) {
  const token = newToken("tbs_");
  // The lock and the comparison stop a sign-in from outliving a new password that raced it.
  const { rowCount } = await pool.query(
    `insert into sessions (token_hash, user_id, last_used_at)
     select $1, id, $2 from users where id = $3 and password_hash = $4 and not disabled for share`,
    [hashToken(token), clock.now(), account.id, account.passwordHash],
  );
  if (rowCount === 0) throw wrongCredentials();
  const { id, email, displayName, companyId, mfaRequired } = account;
  return { token, user: { id, email, displayName, companyId, mfaRequired } };
}

/** The live session of each token, or null. */
export async function findSessions(services, tokens) {
  const hashes = tokens.map(hashToken);
  const { rows } = await services.pool.query({
    name: "find sessions",
    text: `select token_hash as "tokenHash", last_used_at < $3 as "needsTouch",
             u.id, u.company_id as "companyId", u.display_name as "displayName"
           from sessions join users u on u.id = user_id
           where token_hash = any($1) and last_used_at > $2 and not u.disabled`,
    values: [hashes, idleSince(services), idleSince(services, TOUCH_SHARE)],
  });
  const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return hashes.map((hash) => byHash.get(hash) ?? null);
}

/** Finds a token's user and keeps the session alive. Requests that arrive together share a query. */
export function createSessionFinder(services) {
  async function findAndTouch(tokens) {
    const sessions = await findSessions(services, tokens);
    const due = sessions.filter((session) => session?.needsTouch);
    if (due.length > 0) {
      await services.pool.query(
        `update sessions set last_used_at = $1 where token_hash in
           (select token_hash from sessions where token_hash = any($2) for update skip locked)`,
        [services.clock.now(), due.map((session) => session.tokenHash)],
      );
    }
    return sessions;
  }
  return gathering(findAndTouch);
}

export async function endSession({ pool }, token) {
  await pool.query("delete from sessions where token_hash = $1", [hashToken(token)]);
}

/** Ends a user's sessions, and any sign-in that is waiting for its code. */
export async function endSessionsOf(db, userId) {
  await db.query("delete from challenges where user_id = $1", [userId]);
  await db.query("delete from sessions where user_id = $1", [userId]);
}
