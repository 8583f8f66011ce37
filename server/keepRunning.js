const RESTART_MS = 1000;

/**
 * Runs background work from the server's start to its close, and starts it again if it ends early,
 * as it does when the database restarts. `start` gives `{ ended, stop }`.
 */
export function keepRunning(app, name, start) {
  let closing = false;
  let running;
  let timer;

  function restartSoon(error) {
    if (closing) return;
    app.log.warn({ cause: error?.message }, `${name} stopped and will restart`);
    running = undefined;
    timer = setTimeout(launch, RESTART_MS);
  }

  async function launch() {
    running = start().then((work) => {
      work.ended.then(restartSoon, restartSoon);
      return work;
    }, restartSoon);
    await running;
  }

  app.addHook("onReady", launch);
  app.addHook("onClose", async () => {
    closing = true;
    clearTimeout(timer);
    await (await running)?.stop();
  });
}
