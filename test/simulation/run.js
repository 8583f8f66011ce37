// Runs SIMULATION_SCHEDULES schedules from SIMULATION_SEED on, and exits with 1 at the first failure.
import { startServer } from "../support/server.js";
import { runSchedule } from "./schedule.js";

const LANES = 3;

const first = Number(process.env.SIMULATION_SEED ?? 1);
const count = Number(process.env.SIMULATION_SCHEDULES ?? 300);

const server = await startServer({ logs: false });
let next = first;
let failure = null;

async function runLane() {
  const host = await server.addInstance();
  host.restart = async () => {
    await host.stop();
    Object.assign(host, await server.addInstance());
  };
  while (!failure && next < first + count) {
    next += 1;
    await runSchedule(next - 1, server.services, host).catch((error) => (failure ??= error));
  }
}

await Promise.all(Array.from({ length: LANES }, runLane));
await server.stop();
if (failure) throw failure;
console.log(`${count} schedules passed`);
