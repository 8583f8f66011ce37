import { randomBytes } from "node:crypto";
import { startInbox } from "../../dev/server/inbox.js";
import { buildServer } from "../../server/app.js";
import { migrate } from "../../server/database/migrate.js";
import { openPool } from "../../server/database/pool.js";
import { createAnnouncer } from "../../server/live/announcer.js";
import { createMailer } from "../../server/mail/mailer.js";
import { readSettings } from "../../server/settings.js";
import { createDatabase } from "./database.js";

export const testEnvironment = (database, inbox) => ({
  DATABASE_URL: database.url,
  SMTP_URL: inbox.url,
  MAIL_FROM: "tallybay@example.com",
  PUBLIC_URL: "https://tallybay.example.com",
  SECRET_KEY: randomBytes(32).toString("hex"),
  HOST: "127.0.0.1",
  PORT: "0",
});

/** The real server on a database and an SMTP inbox of its own, with a clock that can be put forward. */
export async function startServer({ extend, logs = true } = {}) {
  const database = await createDatabase();
  const inbox = await startInbox();
  const settings = readSettings(testEnvironment(database, inbox));
  const pool = await openPool(database.url);
  await migrate(pool);

  let aheadMs = 0;
  const clock = { now: () => new Date(Date.now() + aheadMs), advance: (ms) => (aheadMs += ms) };
  const log = [];
  const stops = new Set();

  async function addInstance() {
    const own = await openPool(database.url);
    const logger = logs && { stream: { write: (line) => log.push(line) } };
    const app = await buildServer({
      pool: own,
      clock,
      settings,
      mailer: createMailer(settings),
      logger,
    });
    extend?.(app);
    async function stop() {
      stops.delete(stop);
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await own.end();
    }
    stops.add(stop);
    return { app, stop, url: await app.listen({ host: "127.0.0.1", port: 0 }) };
  }

  const announcer = createAnnouncer(pool);
  return {
    ...(await addInstance()),
    addInstance,
    services: { pool, clock, settings, announcer },
    database,
    pool,
    clock,
    inbox,
    log,

    /** Makes the jobs that are waiting for their time, or for a retry, due now. */
    hurryJobs: () =>
      pool.query(`select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()),
        pg_notify('jobs:insert', '{"count":5}') from graphile_worker.jobs`),

    async stop() {
      await Promise.all([...stops].map((stop) => stop()));
      await announcer.flush();
      await Promise.all([pool.end(), inbox.close()]);
      await database.drop();
    },
  };
}
