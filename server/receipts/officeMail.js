import { isDeepStrictEqual } from "node:util";
import { composeMail, paragraph, section } from "../mail/compose.js";
import { readReceipt } from "./read.js";

const MOST_LISTED = 200;

const hasDiscrepancy = ({ shortCount, overCount }) => shortCount + overCount > 0;

const discrepancy = (tally) =>
  hasDiscrepancy(tally)
    ? `${tally.shortCount} short, ${tally.overCount} over`
    : "nothing short or over";

function cartonList(title, lines) {
  if (lines.length === 0) return null;
  const rest = lines.length - MOST_LISTED;
  const more = rest > 0 ? [`and ${rest} more, listed in the receipt`] : [];
  return section(`${title} (${lines.length})`, [...lines.slice(0, MOST_LISTED), ...more]);
}

function officeMail(receipt, corrected) {
  const { reference, reconciled, closed, cartons } = receipt;
  const closedAt = `${receipt.closedAt.slice(0, 16).replace("T", " ")} UTC`;
  const overs = cartons
    .filter(({ result }) => result.startsWith("over"))
    .map(({ code, otherBookingRef: ref }) => `${code} – ${ref ? `on booking ${ref}` : "unknown"}`);
  const notes = [receipt, ...receipt.refusedCloses].filter(({ note }) => note);

  return composeMail(`${corrected ? "Correction: " : ""}${reference}: ${discrepancy(reconciled)}`, [
    corrected &&
      paragraph(`This replaces the earlier report of ${discrepancy(corrected.reconciled)}.`),
    paragraph(
      `${receipt.closedBy} closed booking ${reference} (order ${receipt.orderNumber}) at ${closedAt}. ` +
        `${reconciled.scannedCount} of ${reconciled.expectedCount} expected cartons were scanned.`,
    ),
    discrepancy(closed) !== discrepancy(reconciled) &&
      paragraph(
        `The closing phone showed ${discrepancy(closed)}. The figures here count the whole crew's scans.`,
      ),
    receipt.reopenReason && paragraph(`It had been reopened: ${receipt.reopenReason}`),
    ...notes.map(({ closedBy, note }) => paragraph(`Note from ${closedBy}: ${note}`)),
    cartonList("Short cartons", reconciled.shortCodes),
    cartonList("Over cartons", overs),
    cartonList("Scans that arrived after the close", receipt.lateCodes),
  ]);
}

/** A job. Mails a booking's current receipt if the office has a wrong picture of it. */
export async function mailOffice({ pool, mailer }, { bookingId }) {
  const newest = "select id from receipts where booking_id = b.id";
  const {
    rows: [{ address, currentId, mailedId }],
  } = await pool.query(
    `select office_email as address, (${newest} order by revision desc limit 1) as "currentId",
       (${newest} and mailed order by revision desc limit 1) as "mailedId"
     from bookings b join companies c on c.id = b.company_id where b.id = $1`,
    [bookingId],
  );
  if (!address) return;
  const current = await readReceipt(pool, currentId);
  const mailed = mailedId && (await readReceipt(pool, mailedId));
  const faultsOf = (receipt) =>
    ["shortCodes", "overCodes"].map((list) => new Set(receipt?.reconciled[list]));
  if (isDeepStrictEqual(faultsOf(current), faultsOf(mailed))) return;

  await mailer.send(address, officeMail(current, mailed));
  await pool.query("update receipts set mailed = true where id = $1", [currentId]);
}
