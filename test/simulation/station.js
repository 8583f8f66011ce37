import { randomUUID } from "node:crypto";
import { hashSync } from "@node-rs/argon2";
import { addCompany } from "../../server/accounts/companies.js";
import { saveBookings } from "../../server/bookings/save.js";
import { ssccs } from "../support/codes.js";

// Few cartons, so that phones often meet on one.
export const CARTONS = ssccs(9);
const LISTS = { "BK-1": CARTONS.slice(0, 5), "BK-2": CARTONS.slice(5, 8) };

const password = randomUUID();
const quickHash = hashSync(password, { memoryCost: 8, timeCost: 1 });

/** A company with its receivers and two bookings. Every company has the same references and cartons. */
export async function createStation(services, receiverCount) {
  const { id } = await addCompany(services, "Simulated Freight");
  const { rows } = await services.pool.query(
    `insert into users (company_id, email, display_name, password_hash)
     select $1, gen_random_uuid() || '@example.com', 'Door ' || n, $2 from generate_series(1, $3) n
     returning id, email`,
    [id, quickHash, receiverCount],
  );

  const station = {
    id,
    bookings: Object.keys(LISTS).map((reference) => ({ reference, everUnlisted: new Set() })),
    async list(booking, expectedCodes) {
      await saveBookings(services, id, [
        { reference: booking.reference, orderNumber: "PO-1", etd: "2027-03-14", expectedCodes },
      ]);
      booking.codes = expectedCodes;
      for (const code of CARTONS) if (!expectedCodes.includes(code)) booking.everUnlisted.add(code);
    },
  };
  station.users = rows.map((row) => ({ ...row, password, station }));

  for (const booking of station.bookings) {
    await station.list(booking, LISTS[booking.reference]);
    const stored = await services.pool.query(
      "select id from bookings where company_id = $1 and reference = $2",
      [id, booking.reference],
    );
    booking.id = stored.rows[0].id;
  }
  return station;
}
