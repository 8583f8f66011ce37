import pg from "pg";
import { openPool } from "../../server/database/pool.js";
import { Refusal } from "../../server/refusal.js";
import { readDatabaseUrl, readEnvironment } from "../../server/settings.js";

const NO_SUCH_DATABASE = "3D000";
const NOT_ALLOWED = "42501";

export const devDatabaseUrl = () =>
  readDatabaseUrl({
    DATABASE_URL: readEnvironment().DATABASE_URL || "postgres://localhost/tallybay_dev",
  });

// Not `new URL`, which refuses a socket's address such as postgres://user@/name?host=/run/postgresql.
const ADDRESS = /^([a-z]+:\/\/[^/?]*)\/?([^?]*)/;

export const withDatabase = (url, name) => url.replace(ADDRESS, `$1/${name}`);

/** Runs "create database" or the like, which needs a connection to some other database. */
export async function maintain(url, statement) {
  const pool = await openPool(withDatabase(url, "postgres"));
  try {
    await pool.query(statement);
  } catch (error) {
    if (error.code !== NOT_ALLOWED) throw error;
    throw new Refusal(
      500,
      "bad_setting",
      "The role in DATABASE_URL can't create databases: run ALTER ROLE … CREATEDB for it.",
    );
  } finally {
    await pool.end();
  }
}

export async function openOrCreateDatabase(url) {
  try {
    return await openPool(url);
  } catch (error) {
    if (error.body?.code !== NO_SUCH_DATABASE) throw error;
    await maintain(url, `create database ${pg.escapeIdentifier(new pg.Client(url).database)}`);
    return openPool(url);
  }
}
