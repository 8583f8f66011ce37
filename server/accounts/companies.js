import { UUID } from "../http/schemas.js";
import { checkedName } from "../names.js";
import { Refusal } from "../refusal.js";
import { checkedEmail } from "./users.js";

const COMPANY = `id, name, mfa_required as "mfaRequired", office_email as "officeEmail"`;

export async function addCompany({ pool }, name, { mfaRequired = false } = {}) {
  const { rows } = await pool.query(
    "insert into companies (name, mfa_required) values ($1, $2) returning id",
    [checkedName("The company's name", name), mfaRequired],
  );
  return rows[0];
}

export const listCompanies = async ({ pool }) =>
  (await pool.query(`select ${COMPANY} from companies order by name`)).rows;

export async function getCompany({ pool }, id) {
  const { rows } = await pool.query(`select ${COMPANY} from companies where id = $1`, [
    UUID.test(id) ? id : null,
  ]);
  if (rows.length > 0) return rows[0];
  throw new Refusal(404, "company_not_found", `No company has the id ${id}: see "company list".`);
}

/** Changes what is given. An `officeEmail` of false stops the office's mail. */
export async function changeCompany({ pool }, id, { mfaRequired, officeEmail }) {
  const { rows } = await pool.query(
    `update companies set mfa_required = coalesce($2, mfa_required),
       office_email = case when $3 then $4 else office_email end
     where id = $1 returning ${COMPANY}`,
    [id, mfaRequired, officeEmail !== undefined, officeEmail ? checkedEmail(officeEmail) : null],
  );
  return rows[0];
}
