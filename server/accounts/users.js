import { cleanText, isEmail, normaliseEmail } from "@tallybay/rules";
import { transaction } from "../database/transaction.js";
import { enqueue } from "../jobs/enqueue.js";
import { checkedName } from "../names.js";
import { Refusal, invalid } from "../refusal.js";
import { NEEDS_SECOND_FACTOR } from "./account.js";
import { hashPassword } from "./passwords.js";
import { endSessionsOf } from "./sessions.js";

const USERS_OF_COMPANY = `
  select u.id, u.email, u.display_name as "displayName", u.company_id as "companyId",
    ${NEEDS_SECOND_FACTOR} as "mfaRequired",
    u.authenticator_secret is not null as "hasAuthenticator",
    case when disabled then 'disabled' when password_hash is null then 'invited' else 'active' end
      as status
  from users u join companies c on c.id = u.company_id where c.id = $1`;

export function checkedEmail(text) {
  if (!isEmail(text)) throw invalid("email must be an address such as name@example.com.");
  return normaliseEmail(cleanText(text));
}

async function getUser(db, companyId, idOrEmail) {
  const { rows } = await db.query(`${USERS_OF_COMPANY} and $2 in (u.email, u.id::text)`, [
    companyId,
    normaliseEmail(cleanText(idOrEmail)),
  ]);
  if (rows.length > 0) return rows[0];
  throw new Refusal(404, "user_not_found", "This company has no such user.");
}

export const listUsers = async ({ pool }, companyId) =>
  (await pool.query(`${USERS_OF_COMPANY} order by u.email`, [companyId])).rows;

/** Without a password, mails an invitation. Adding someone who hasn't accepted theirs mails another. */
export async function addUser({ pool }, companyId, { password, mfaRequired = false, ...person }) {
  const email = checkedEmail(person.email);
  const displayName = checkedName("displayName", person.displayName);
  const passwordHash = password === undefined ? null : await hashPassword(password);
  return transaction(pool, async (db) => {
    const { rows } = await db.query(
      `insert into users (company_id, email, display_name, password_hash, mfa_required)
       values ($1, $2, $3, $4, $5)
       on conflict (email) do update
         set display_name = $3, password_hash = $4, mfa_required = users.mfa_required or $5
         where users.company_id = $1 and users.password_hash is null and not users.disabled
       returning id`,
      [companyId, email, displayName, passwordHash, mfaRequired],
    );
    if (rows.length === 0)
      throw new Refusal(409, "email_taken", `${email} already has an account.`);
    await withdrawLinks(db, rows[0]);
    if (!passwordHash) await enqueue(db, "mailLink", { email, purpose: "invite" });
    return getUser(db, companyId, email);
  });
}

const withdrawLinks = (db, { id }) =>
  db.query("delete from account_links where user_id = $1", [id]);

const userAction =
  (change) =>
  ({ pool }, companyId, idOrEmail) =>
    transaction(pool, async (db) => {
      const user = await getUser(db, companyId, idOrEmail);
      await change(db, user);
      return getUser(db, companyId, user.id);
    });

const set = (db, { id }, assignment) =>
  db.query(`update users set ${assignment} where id = $1`, [id]);

/** What an employer can do to an account, under the same names in the API and the admin command. */
export const USER_ACTIONS = {
  disable: {
    summary: "Stop a user from signing in, and end their sessions",
    run: userAction(async (db, user) => {
      await set(db, user, "disabled = true");
      await withdrawLinks(db, user);
      await endSessionsOf(db, user.id);
    }),
  },
  enable: {
    summary: "Let a disabled user sign in again",
    run: userAction((db, user) => set(db, user, "disabled = false")),
  },
  "require-mfa": {
    summary: "Require the second factor from a user's next sign-in",
    run: userAction((db, user) => set(db, user, "mfa_required = true")),
  },
  "waive-mfa": {
    summary: "Stop requiring the second factor of a user, and forget their authenticator",
    run: userAction(async (db, user) => {
      await set(db, user, "mfa_required = false, authenticator_secret = null");
      if ((await getUser(db, user.companyId, user.id)).mfaRequired) {
        throw new Refusal(
          409,
          "mfa_required",
          "The company requires the second factor of everyone.",
        );
      }
    }),
  },
  "reset-authenticator": {
    summary: "Forget a user's authenticator, end their sessions and mail a link to enrol one",
    run: userAction(async (db, user) => {
      await set(db, user, "authenticator_secret = null, mfa_required = true");
      await withdrawLinks(db, user);
      await endSessionsOf(db, user.id);
      const purpose = user.status === "invited" ? "invite" : "enrol";
      await enqueue(db, "mailLink", { email: user.email, purpose });
    }),
  },
  "end-sessions": {
    summary: "Sign a user out everywhere, as after losing a phone",
    run: userAction((db, user) => endSessionsOf(db, user.id)),
  },
};
