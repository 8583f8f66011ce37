import { Refusal } from "./refusal.js";

const SHUTDOWN_MS = 25000;

export function exitWithReason(error) {
  console.error(error instanceof Refusal ? error.message : error);
  process.exit(1);
}

/** Listens; on SIGTERM or Ctrl-C, finishes the requests under way, cleans up and exits. */
export async function serveUntilStopped(app, { port, host }, cleanUp) {
  await app.ready();
  await app.listen({ port, host }).catch((error) => {
    const reason = `Can't listen on ${host}:${port} (${error.code}): set PORT or HOST to a free address.`;
    throw new Refusal(500, "bad_setting", reason);
  });

  let stopping = false;
  async function stop() {
    // npm passes Ctrl-C on to a process that the terminal has signalled already.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_MS);
    // A kept-alive connection that was busy when closing began would otherwise hold it up.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close();
    await cleanUp();
    process.exit(0);
  }
  process.on("SIGTERM", stop).on("SIGINT", stop);
}
