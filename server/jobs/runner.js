import { Logger, run } from "graphile-worker";
import { clearExpired } from "../accounts/expiry.js";
import { mailCode } from "../accounts/challenges.js";
import { mailLink } from "../accounts/links.js";
import { keepRunning } from "../keepRunning.js";
import { mailOffice } from "../receipts/officeMail.js";
import { sendWebhook } from "../receipts/webhooks.js";

const TASKS = { clearExpired, mailCode, mailLink, mailOffice, sendWebhook };

/** Works through the queued mail and webhooks for as long as the server is up. */
export function runJobs(app, services) {
  const taskList = Object.fromEntries(
    Object.entries(TASKS).map(([name, task]) => [name, (payload) => task(services, payload)]),
  );
  const logger = new Logger(() => (level, message) => {
    if (level === "error" || level === "warning") app.log.warn(message);
  });
  keepRunning(app, "the job runner", async () => {
    const runner = await run({
      pgPool: services.pool,
      taskList,
      logger,
      concurrency: 5,
      noHandleSignals: true,
      crontab: "17 * * * * clearExpired",
    });
    return { ended: runner.promise, stop: () => runner.stop() };
  });
}
