import { EventEmitter, once } from "node:events";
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
    const events = new EventEmitter();
    // A runner whose first query fails keeps that failure for good, so any such error restarts it.
    const failed = once(events, "worker:getJob:error");
    const runner = await run({
      events,
      pgPool: services.pool,
      taskList,
      logger,
      concurrency: 5,
      noHandleSignals: true,
      crontab: "17 * * * * clearExpired",
    });
    let stopping;
    const stop = () => (stopping ??= runner.stop());
    return { ended: Promise.race([runner.promise, failed.then(stop)]), stop };
  });
}
