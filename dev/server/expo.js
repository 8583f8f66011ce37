import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command line in the project's root, without its network calls. */
export const runExpo = (args, env) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    maxBuffer: 64 * 1024 * 1024,
  });

/** Builds the browser preview into a folder under dev/, and gives that folder's path. */
export async function buildPreview(folder) {
  await runExpo(["export", "--platform", "web", "--output-dir", previewPath(folder), "dev"]);
  return previewPath(folder);
}

export const previewPath = (folder) => fileURLToPath(new URL(`../${folder}`, import.meta.url));
