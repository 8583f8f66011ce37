import { userInfo } from "node:os";
import pg from "pg";
import { Refusal } from "../refusal.js";

// A departure date has no time zone; pg would read it as local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function systemUser() {
  try {
    return userInfo().username;
  } catch {
    // A container can run under an id that has no name.
    return undefined;
  }
}

pg.defaults.user ||= systemUser();

/** A connection pool that has answered once. */
export async function openPool(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 12,
    connectionTimeoutMillis: 10000,
    keepAlive: true,
    // Statements that are sent together share a round trip, and still run in order.
    pipeline: true,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  try {
    await pool.query("select");
    return pool;
  } catch (error) {
    await pool.end();
    throw new Refusal(
      503,
      "database_unreachable",
      `Can't use PostgreSQL (${error.message || error.code}): start it, and set DATABASE_URL to its address, user and password, such as postgres://user:password@localhost/tallybay.`,
      { code: error.code },
    );
  }
}
