import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { scratchFolder } from "./scratch.js";

const start = (entry, args, env) =>
  // From a folder with no .env, so that a developer's own settings stay out of it.
  spawn(
    process.execPath,
    [fileURLToPath(new URL(`../../server/${entry}`, import.meta.url)), ...args],
    {
      cwd: scratchFolder,
      env: { ...process.env, ...env },
    },
  );

export async function runToEnd(entry, args, env, input = "") {
  const child = start(entry, args, env);
  child.stdin.on("error", () => {}).end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "close"),
  ]);
  return { code, stdout, stderr };
}

export const runAdmin = ({ database }, args, input) =>
  runToEnd("admin/main.js", args, { DATABASE_URL: database.url }, input);

export async function adminJson(server, args, input) {
  const { code, stdout, stderr } = await runAdmin(server, [...args, "--json"], input);
  if (code !== 0) throw new Error(stderr);
  return JSON.parse(stdout);
}

/** The production server in a process of its own. `onLog` gets its output. */
export async function startProcess(env, onLog = () => {}) {
  const child = start("main.js", [], env);
  const exited = once(child, "exit").then(([code]) => code);
  const errors = text(child.stderr);
  child.stdout.setEncoding("utf8").on("data", onLog);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", function find(chunk) {
      const [, address] = /listening at (http:[^"]+)/.exec(chunk) ?? [];
      if (!address) return;
      child.stdout.off("data", find);
      resolve(address);
    });
    exited.then(async () => reject(new Error(await errors)));
  });
  return { url, stop: (signal) => (child.kill(signal), exited) };
}
