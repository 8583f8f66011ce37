import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";
import { readEnvironment } from "../../server/settings.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

const USUAL_PLACES = [
  ...`${process.env.PATH}${delimiter}/usr/bin`
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name))),
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** With `film`, the browser's camera shows that y4m file. */
export function launchChromium({ film } = {}) {
  const executablePath = readEnvironment().CHROMIUM_PATH || USUAL_PLACES.find(existsSync);
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH to where it is.");
  const camera = film ? [`--use-file-for-fake-video-capture=${film}`] : [];
  return chromium.launch({
    executablePath,
    args: ["--use-fake-device-for-media-stream", "--disable-quic", "--disable-gpu", ...camera],
  });
}
