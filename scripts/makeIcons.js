// Draws the icon, the adaptive icon and the splash. Run it with `node scripts/makeIcons.js`.
import { fileURLToPath } from "node:url";
import { launchChromium } from "../test/support/chromium.js";
import { colors, tones } from "../theme/colors.js";

// Four bars of a barcode, struck through like a tally of five: [x, width] on a 1024 square.
const BARS = [
  [290, 84],
  [418, 44],
  [506, 112],
  [662, 64],
];

const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    ${BARS.map(([x, width]) => `<rect x="${x}" y="282" width="${width}" height="460" rx="20" fill="#fff"/>`).join("")}
    <path d="M222 640 802 384" stroke="${tones.warning.fill}" stroke-width="68" stroke-linecap="round"/>
  </g>`;

const tile = (corner) => `
  <linearGradient id="violet" x2="1" y2="1">
    <stop stop-color="${colors.primary}"/><stop offset="1" stop-color="${colors.primaryDeep}"/>
  </linearGradient>
  <rect width="1024" height="1024" rx="${corner}" fill="url(#violet)"/>`;

const PICTURES = {
  icon: [1024, tile(0) + mark(1)],
  "adaptive-icon": [1024, mark(0.72)],
  splash: [512, tile(300) + mark(1)],
};

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  await page.setContent(`<svg viewBox="0 0 1024 1024" width="${size}">${drawing}</svg>`);
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.locator("svg").screenshot({ path, omitBackground: name !== "icon" });
}
await browser.close();
