// Takes the README's picture from the browser preview. Run it with `node scripts/makeScreenshots.js`.
import { fileURLToPath } from "node:url";
import { barcodeOf } from "../dev/server/barcodes.js";
import { buildPreview } from "../dev/server/expo.js";
import { COMPANIES, PASSWORD, seedOnce } from "../dev/server/samples.js";
import { PREVIEW_FOLDER, openPhone, withPreview } from "../test/support/browser.js";
import { launchChromium } from "../test/support/chromium.js";
import { filmOf } from "../test/support/film.js";
import { startServer } from "../test/support/server.js";
import { colors } from "../theme/colors.js";

const [{ users, bookings }] = COMPANIES;
const [reference, codes, otherCodes] = [bookings[1][0], bookings[1][4], bookings[2][4]];

await buildPreview(PREVIEW_FOLDER);
const server = await startServer(withPreview);
await seedOnce(server.services);
const browser = await launchChromium({ film: filmOf([[barcodeOf(codes[0])]], 600) });
const phone = await openPhone(browser, server.url);

const pictures = [];
async function shoot() {
  await phone.page.waitForTimeout(800);
  pictures.push((await phone.page.screenshot()).toString("base64"));
}

await phone.signIn({ ...users[0], password: PASSWORD });
await phone.open(reference);
await phone.tab("Expected");
await phone.fire(codes[1], ...codes.slice(4, -3));
await phone.banner(codes.at(-4).slice(-6));
await phone.see("0 scans waiting");
await phone.setOffline(true);
await phone.fire(otherCodes[0], ...codes.slice(-3));
await phone.tap("Back");
await shoot();
await phone.open(reference);
await phone.banner(codes[0].slice(-6));
await shoot();
await phone.tab("Expected");
await shoot();
await phone.tap("Close receive");
await phone.field("Note (optional)").fill("Two cartons left at the factory");
await shoot();

const sheet = await browser.newPage({ viewport: { width: 1680, height: 892 } });
await sheet.setContent(`<body style="display:flex;gap:24px;margin:24px;background:${colors.border}">
  ${pictures.map((png) => `<img src="data:image/png;base64,${png}" style="border-radius:28px">`).join("")}`);
await sheet.screenshot({ path: fileURLToPath(new URL("../docs/screens.png", import.meta.url)) });
await browser.close();
await server.stop();
