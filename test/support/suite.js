import { after } from "node:test";
import { A, B, C } from "./codes.js";
import { createCompany } from "./company.js";
import { startServer } from "./server.js";

/** One server for a test file. Each test keeps to a company of its own. */
export async function serverForFile(options) {
  const server = await startServer(options);
  after(server.stop);
  return server;
}

/** A company with two receivers, and the booking BK-1 that expects A, B and C. */
export async function createCrew(server, codes = [A, B, C]) {
  const company = await createCompany(server);
  const [one, two] = await Promise.all(
    ["Door 1", "Door 2"].map((name) => company.addReceiver(name)),
  );
  return { company, one, two, booking: await company.put("BK-1", codes) };
}
