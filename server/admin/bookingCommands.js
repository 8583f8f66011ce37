import { resolve } from "node:path";
import { Option } from "commander";
import { DATE_ORDERS } from "../bookings/import/dates.js";
import { readPackingList } from "../bookings/import/packingList.js";
import { reopenBooking, setReviewed, withdrawBooking } from "../bookings/lifecycle.js";
import { listBookings } from "../bookings/read.js";
import { saveBookings } from "../bookings/save.js";
import { status } from "../bookings/schemas.js";
import { companyCommand } from "./action.js";
import { forPeople } from "./output.js";

const PROGRESS_MS = 1000;

const IMPORT_HELP = `
The file has a header row and then a row per carton, for any number of bookings:

  reference,order,etd,code,reviewed
  BK-20417,PO-884213,2027-01-12,106141410004821870,yes

"reviewed" is optional, and other columns are ignored. Each booking in the file replaces the
stored one of that reference. A file goes in whole or not at all.`;

function reportProgress() {
  let due = Date.now() + PROGRESS_MS;
  return (done, total, what) => {
    if (Date.now() < due) return;
    due = Date.now() + PROGRESS_MS;
    console.error(`${done} of ${total} ${what}…`);
  };
}

async function importFile(services, companyId, file, { encoding, dates, dryRun }) {
  const onProgress = reportProgress();
  // npm runs a script in the project's folder, and keeps the caller's in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? "", file);
  const bookings = await readPackingList(path, {
    encoding,
    dates,
    onProgress,
    today: services.clock.now(),
  });
  return { bookings: await saveBookings(services, companyId, bookings, { dryRun, onProgress }) };
}

function describeImport({ bookings }, { dryRun }) {
  const rows = bookings.map(({ expectedCodes, ...rest }) => ({
    ...rest,
    cartons: expectedCodes.length,
  }));
  return `${forPeople({ rows })}\n${dryRun ? "Dry run: nothing was changed." : "Imported."}`;
}

const brief = ({ reference, orderNumber, etd, reviewed, status, expectedCount, scannedCount }) => ({
  reference,
  orderNumber,
  etd,
  reviewed,
  status,
  expectedCount,
  scannedCount,
});

export function bookingCommands(program) {
  companyCommand(
    program,
    "import <file>",
    "Import a packing list, CSV or XLSX",
    importFile,
    describeImport,
  )
    .option("--dry-run", "show what would change, and change nothing")
    .option("--encoding <name>", "a CSV file's text encoding, such as windows-1252", "utf-8")
    .addOption(
      new Option("--dates <order>", "how to read a date like 03/04/2027").choices(DATE_ORDERS),
    )
    .addHelpText("after", IMPORT_HELP);

  const booking = program
    .command("booking")
    .description("List, review, withdraw and reopen bookings");
  companyCommand(
    booking,
    "list",
    "List a company's bookings",
    async (services, companyId, options) => ({
      bookings: (await listBookings(services, companyId, options)).bookings.map(brief),
    }),
  ).addOption(new Option("--status <status>", "only these").choices(status.enum));

  const change = (name, summary, run) =>
    companyCommand(booking, `${name} <reference>`, summary, async (...args) =>
      brief(await run(...args)),
    );
  change("review", "Mark a booking as reviewed", setReviewed).option(
    "--no-reviewed",
    "mark it as not reviewed",
  );
  change("withdraw", "Take a booking off the dock's queue", withdrawBooking);
  change(
    "reopen",
    "Reopen a closed booking. Its receipt stays on record",
    reopenBooking,
  ).requiredOption("--reason <text>", "why, for the next receipt");
}
