import { fileURLToPath } from "node:url";
import { Logger, runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

const MIGRATIONS = fileURLToPath(new URL("../migrations", import.meta.url));

/** Brings the database up to date. Instances that start together take turns. */
export async function migrate(pool) {
  const db = await pool.connect();
  try {
    await db.query("select pg_advisory_lock(hashtext('tallybay migrations'))");
    await runner({
      dbClient: db,
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      log: () => {},
    });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  } finally {
    // Closing the connection frees the lock, whatever state a failed migration left it in.
    db.release(true);
  }
}
