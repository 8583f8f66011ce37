import { add } from "date-fns/add";
import { formatDuration } from "date-fns/formatDuration";
import { transaction } from "../database/transaction.js";
import { Refusal } from "../refusal.js";
import { findAccount } from "./account.js";
import { digitsOf, newAuthenticatorSecret, stepOfCode } from "./authenticator.js";
import { linkMail } from "./mails.js";
import { hashPassword } from "./passwords.js";
import { decrypt, encrypt, hashToken, newToken } from "./secrets.js";
import { endSessionsOf } from "./sessions.js";

const LIFETIMES = { invite: { days: 7 }, enrol: { days: 7 }, reset: { hours: 1 } };

const linkGone = () =>
  new Refusal(410, "link_expired", "This link has expired or has already been used.");

/** A job. The link is made as it is sent, so the queue never holds one and an outage doesn't age it. */
export async function mailLink({ pool, clock, settings, mailer }, { email, purpose }) {
  const account = await findAccount(pool, { email });
  if (!account || (purpose === "invite" && account.passwordHash)) return;
  const token = newToken();
  await pool.query(
    `insert into account_links (token_hash, user_id, purpose, offered_secret, expires_at)
     values ($1, $2, $3, $4, $5)`,
    [
      hashToken(token),
      account.id,
      purpose,
      encrypt(settings.secretKey, newAuthenticatorSecret()),
      add(clock.now(), LIFETIMES[purpose]),
    ],
  );
  const url = `${settings.publicUrl}/account?token=${token}`;
  await mailer.send(email, linkMail(purpose, account, url, formatDuration(LIFETIMES[purpose])));
}

/** What a link lets its holder do. Opening it changes nothing. */
export async function openLink({ pool, clock, settings }, token) {
  const {
    rows: [row],
  } = await pool.query("select * from account_links where token_hash = $1 and expires_at > $2", [
    hashToken(token),
    clock.now(),
  ]);
  const account = row && (await findAccount(pool, { id: row.user_id }));
  if (!account) throw linkGone();
  const { purpose } = row;
  const enrols =
    !account.authenticatorSecret &&
    (purpose === "enrol" || (purpose === "invite" && account.mfaRequired));
  if (purpose === "enrol" && !enrols) throw linkGone();
  const secret = enrols ? decrypt(settings.secretKey, row.offered_secret) : null;
  return { token, purpose, account, setsPassword: purpose !== "enrol", secret };
}

export async function completeLink({ pool, clock, settings, limits }, link, { password, code }) {
  const { account, secret } = link;
  const passwordHash = link.setsPassword && (await hashPassword(password));
  const step = secret && stepOfCode(secret, digitsOf(code), clock.now());
  if (secret && step === null) {
    throw new Refusal(422, "wrong_code", "That code is incorrect. Enter the one shown now.");
  }

  await transaction(pool, async (db) => {
    const spent = await db.query("delete from account_links where token_hash = $1", [
      hashToken(link.token),
    ]);
    if (spent.rowCount === 0) throw linkGone();
    if (secret) {
      await db.query(
        "update users set authenticator_secret = $1, authenticator_step = $2 where id = $3",
        [encrypt(settings.secretKey, secret), step, account.id],
      );
    }
    if (passwordHash) {
      await db.query("update users set password_hash = $1 where id = $2", [
        passwordHash,
        account.id,
      ]);
      await db.query("delete from account_links where user_id = $1 and purpose <> 'enrol'", [
        account.id,
      ]);
      await endSessionsOf(db, account.id);
    }
  });
  if (passwordHash) await limits.passwords.clear(account.email);
}
