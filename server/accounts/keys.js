import { Refusal } from "../refusal.js";
import { hashToken, newToken } from "./secrets.js";

const KEY = `id, ending, created_at as "createdAt", revoked_at as "revokedAt"`;

export async function addKey({ pool, clock }, companyId) {
  const key = newToken("tbk_");
  const { rows } = await pool.query(
    `insert into platform_keys (company_id, key_hash, ending, created_at)
     values ($1, $2, $3, $4) returning id`,
    [companyId, hashToken(key), key.slice(-4), clock.now()],
  );
  return { id: rows[0].id, key };
}

export async function listKeys({ pool }, companyId) {
  const { rows } = await pool.query(
    `select ${KEY} from platform_keys where company_id = $1 order by created_at`,
    [companyId],
  );
  return rows;
}

export async function revokeKey({ pool, clock }, companyId, id) {
  const { rows } = await pool.query(
    `update platform_keys set revoked_at = coalesce(revoked_at, $3)
     where company_id = $1 and id::text = lower($2) returning ${KEY}`,
    [companyId, id, clock.now()],
  );
  if (rows.length > 0) return rows[0];
  throw new Refusal(404, "key_not_found", 'This company has no key with that id: see "key list".');
}

export async function findKeyCompany({ pool }, key) {
  const { rows } = await pool.query(
    "select company_id from platform_keys where key_hash = $1 and revoked_at is null",
    [hashToken(key)],
  );
  return rows[0]?.company_id ?? null;
}
