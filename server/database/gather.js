import DataLoader from "dataloader";

const LONGEST_WAIT_MS = 2;

/**
 * Turns a function of many items into a function of one. Calls made while it is busy go together in
 * its next run and share that run's round trips and commit; a call to an idle one doesn't wait.
 */
export function gathering(runMany) {
  let latestRun = null;

  function run(items) {
    const results = runMany(items);
    const end = () => latestRun === ended && (latestRun = null);
    const ended = results.then(end, end);
    latestRun = ended;
    return results;
  }

  function schedule(start) {
    if (!latestRun) return setImmediate(start);
    // Briefly, so that runs overlap and one that waits for a locked booking holds up no other.
    let timer;
    const patience = new Promise((resolve) => (timer = setTimeout(resolve, LONGEST_WAIT_MS)));
    return Promise.race([latestRun, patience]).then(() => {
      clearTimeout(timer);
      start();
    });
  }

  const loader = new DataLoader(run, { cache: false, batchScheduleFn: schedule });
  return (item) => loader.load(item);
}
