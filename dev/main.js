import cors from "@fastify/cors";
import { buildServer } from "../server/app.js";
import { systemClock as clock } from "../server/clock.js";
import { migrate } from "../server/database/migrate.js";
import { createAnnouncer } from "../server/live/announcer.js";
import { createMailer } from "../server/mail/mailer.js";
import { exitWithReason, serveUntilStopped } from "../server/process.js";
import { readEnvironment, readPort, readSettings } from "../server/settings.js";
import { devDatabaseUrl, openOrCreateDatabase } from "./server/database.js";
import { buildPreview } from "./server/expo.js";
import { startInbox } from "./server/inbox.js";
import { serveDevPages } from "./server/pages.js";
import { servePreview } from "./server/preview.js";
import { COMPANIES, PASSWORD, seedOnce } from "./server/samples.js";

async function main() {
  const env = readEnvironment();
  const pool = await openOrCreateDatabase(devDatabaseUrl());
  const inbox = await startInbox();
  const settings = readSettings({
    ...env,
    DATABASE_URL: devDatabaseUrl(),
    SMTP_URL: inbox.url,
    MAIL_FROM: "Tallybay <tallybay@example.com>",
    PUBLIC_URL: `http://localhost:${readPort(env)}`,
    SECRET_KEY: "de".repeat(32),
  });
  const services = { pool, clock, settings, announcer: createAnnouncer(pool) };
  await migrate(pool);
  await seedOnce(services);

  console.log("Building the browser preview…");
  const preview = await buildPreview("dist");
  const app = await buildServer({
    pool,
    clock,
    settings,
    mailer: createMailer(settings),
    logger: { level: "warn" },
  });
  // `npm run web` serves the app from another port.
  await app.register(cors, {
    origin: /^http:\/\/localhost:\d+$/,
    methods: ["GET", "POST", "DELETE"],
    exposedHeaders: ["tallybay-api", "retry-after"],
  });
  servePreview(app, preview);
  serveDevPages(app, services, inbox);
  await serveUntilStopped(app, settings, () => pool.end());

  console.log(`
  The app:               ${settings.publicUrl}
  Sign in as:            ${COMPANIES[0].users[0].email} / ${PASSWORD}
  Labels, logins, mail:  ${settings.publicUrl}/dev/
`);
}

main().catch(exitWithReason);
