/** True for a user `u` of company `c` who must give a second factor. */
export const NEEDS_SECOND_FACTOR =
  "(u.mfa_required or c.mfa_required or u.authenticator_secret is not null)";

/** An enabled user with their credentials, by `id` or `email`. Never send it to a caller whole. */
export async function findAccount(db, { id = null, email = null }) {
  const { rows } = await db.query(
    `select u.id, u.email, u.display_name as "displayName", u.company_id as "companyId",
       c.name as "companyName", ${NEEDS_SECOND_FACTOR} as "mfaRequired",
       u.password_hash as "passwordHash", u.authenticator_secret as "authenticatorSecret"
     from users u join companies c on c.id = u.company_id
     where (u.id = $1 or u.email = $2) and not u.disabled`,
    [id, email],
  );
  return rows[0] ?? null;
}
