import pino from "pino";
import { buildServer } from "./app.js";
import { systemClock } from "./clock.js";
import { migrate } from "./database/migrate.js";
import { openPool } from "./database/pool.js";
import { createMailer } from "./mail/mailer.js";
import { exitWithReason, serveUntilStopped } from "./process.js";
import { readEnvironment, readSettings } from "./settings.js";

async function main() {
  const settings = readSettings(readEnvironment());
  const pool = await openPool(settings.databaseUrl);
  await migrate(pool);
  const mailer = createMailer(settings);
  const logger = { stream: pino.destination({ sync: false }) };
  const app = await buildServer({ pool, mailer, clock: systemClock, settings, logger });
  await serveUntilStopped(app, settings, () => pool.end());
}

main().catch(exitWithReason);
