import { cleanText } from "@tallybay/rules";
import { Refusal, invalid } from "../refusal.js";
import { admitLateScans } from "../receiving/scanRows.js";
import { changeLists, relabel } from "./labels.js";
import { getBooking } from "./read.js";
import { bookingNotFound, lockReferences, storeBookings } from "./rows.js";

/** Runs `change` on the locked booking; it gives the fields to set, or nothing to leave it be. */
async function changeBooking(services, companyId, reference, change) {
  await changeLists(services, companyId, async (db, now) => {
    const booking = (await lockReferences(db, companyId, [reference])).get(reference);
    if (!booking) throw bookingNotFound();
    const fields = await change(booking, db, now);
    if (!fields) return [];
    await storeBookings(db, [{ ...booking, ...fields }], now);
    return [booking];
  });
  return getBooking(services, companyId, reference);
}

export const setReviewed = (services, companyId, reference, { reviewed }) =>
  changeBooking(services, companyId, reference, (booking) =>
    booking.reviewed === reviewed ? null : { reviewed },
  );

export const withdrawBooking = (services, companyId, reference) =>
  changeBooking(services, companyId, reference, ({ status }) => {
    if (status === "closed") {
      throw new Refusal(409, "booking_closed", `${reference} is closed. Reopen it to withdraw it.`);
    }
    return status === "open" ? { status: "withdrawn" } : null;
  });

export const reopenBooking = (services, companyId, reference, { reason: text }) =>
  changeBooking(services, companyId, reference, async (booking, db, now) => {
    const reason = cleanText(text).trim();
    if (!reason) throw invalid("reason is empty.");
    if (booking.status === "withdrawn") {
      const advice = `${reference} was withdrawn. Send or import it again to bring it back.`;
      throw new Refusal(409, "booking_withdrawn", advice);
    }
    if (booking.status === "open") return null;

    const opening = booking.opening + 1;
    await db.query("insert into reopenings values ($1, $2, $3, $4)", [
      booking.id,
      opening,
      reason,
      now,
    ]);
    await admitLateScans(db, booking);
    await relabel(db, [booking], { oversOnly: true });
    return { status: "open", opening };
  });
