import { idleSince } from "./sessions.js";

/** An hourly job. Expired rows are refused anyway; this keeps them from piling up. */
export async function clearExpired(services) {
  const { pool, clock } = services;
  await pool.query("delete from sessions where last_used_at <= $1", [idleSince(services)]);
  await pool.query("delete from challenges where expires_at <= $1", [clock.now()]);
  await pool.query("delete from account_links where expires_at <= $1", [clock.now()]);
  await pool.query("delete from rate_limits where expire <= $1", [clock.now().getTime()]);
}
