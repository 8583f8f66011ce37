import { randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { transaction } from "../database/transaction.js";
import { enqueue } from "../jobs/enqueue.js";
import { Refusal } from "../refusal.js";
import { findAccount } from "./account.js";
import { digitsOf, stepOfCode } from "./authenticator.js";
import { codeMail } from "./mails.js";
import { decrypt, hashCode, hashToken, newToken } from "./secrets.js";
import { startSession } from "./sessions.js";

const MINUTES = 5;
const TRIES = 5;

const ended = (why) => new Refusal(401, "challenge_expired", `${why} Sign in again.`);

export async function startChallenge({ pool, clock, limits }, account) {
  const method = account.authenticatorSecret ? "authenticator" : "email";
  if (method === "email") await limits.codeMails.spendOrRefuse(account.id);
  const challengeToken = newToken("tbc_");
  const tokenHash = hashToken(challengeToken);
  await transaction(pool, async (db) => {
    await db.query(
      `insert into challenges (token_hash, user_id, method, expires_at)
       select $1, id, $2, $3 from users where id = $4 and password_hash = $5 for share`,
      [tokenHash, method, addMinutes(clock.now(), MINUTES), account.id, account.passwordHash],
    );
    if (method === "email") await enqueue(db, "mailCode", { tokenHash });
  });
  return { mfaRequired: true, challengeToken, method };
}

/** A job. The code is made as it is sent, so the queue never holds one. */
export async function mailCode({ pool, clock, settings, mailer }, { tokenHash }) {
  const code = String(randomInt(1000000)).padStart(6, "0");
  const { rows } = await pool.query(
    `update challenges set code_hash = $1 from users u
     where token_hash = $2 and expires_at > $3 and u.id = user_id returning u.email`,
    [hashCode(settings.secretKey, tokenHash, code), tokenHash, clock.now()],
  );
  if (rows.length > 0) await mailer.send(rows[0].email, codeMail(code, MINUTES));
}

async function spendCode({ pool, clock, settings }, account, challenge, code) {
  if (!account.authenticatorSecret) {
    return challenge.codeHash === hashCode(settings.secretKey, challenge.tokenHash, code);
  }
  const secret = decrypt(settings.secretKey, account.authenticatorSecret);
  const { rowCount } = await pool.query(
    "update users set authenticator_step = $1 where id = $2 and authenticator_step < $1",
    [stepOfCode(secret, code, clock.now()), account.id],
  );
  return rowCount === 1;
}

export async function answerChallenge(services, challengeToken, code) {
  const { pool, clock, limits } = services;
  const tokenHash = hashToken(challengeToken);
  const {
    rows: [challenge],
  } = await pool.query(
    `update challenges set tries = tries + 1 where token_hash = $1 and expires_at > $2
     returning token_hash as "tokenHash", user_id as "userId", code_hash as "codeHash", tries`,
    [tokenHash, clock.now()],
  );
  const account = challenge && (await findAccount(pool, { id: challenge.userId }));
  if (!account) throw ended("The code has expired.");
  if (challenge.tries > TRIES) throw ended("Too many wrong codes.");

  await limits.codes.attempt(account.id, async () => {
    if (await spendCode(services, account, challenge, digitsOf(code))) return;
    throw new Refusal(422, "wrong_code", "That code is incorrect or has been used");
  });
  const spent = await pool.query("delete from challenges where token_hash = $1", [tokenHash]);
  if (spent.rowCount === 0) throw ended("The code has been used.");
  await limits.codeMails.clear(account.id);
  return startSession(services, account);
}
