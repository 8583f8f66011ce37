import { checkDigit } from "@tallybay/rules";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { addCompany } from "../../server/accounts/companies.js";
import { encrypt, hashToken } from "../../server/accounts/secrets.js";
import { addUser } from "../../server/accounts/users.js";
import { saveBookings } from "../../server/bookings/save.js";

export const PASSWORD = "dock-door-7";

const series = (count, codeOf) => Array.from({ length: count }, (_, at) => codeOf(at));

const ssccs = (firstSerial, count) =>
  series(count, (at) => {
    const digits = `10614141${String(firstSerial + at).padStart(9, "0")}`;
    return digits + checkDigit(digits);
  });

// Bookings are [reference, order, days until departure, reviewed, codes].
export const COMPANIES = [
  {
    name: "Sample Freight",
    key: "tbk_sample-freight",
    users: [
      { email: "receiver@example.com", displayName: "Door 1 receiver" },
      { email: "colleague@example.com", displayName: "Door 2 receiver" },
      { email: "mailed-code@example.com", displayName: "Night receiver", mfaRequired: true },
      {
        email: "authenticator@example.com",
        displayName: "Dock lead",
        authenticator: "KRQWY3DZMJQXSIDEMV3CA43FMNZGK5BB",
      },
    ],
    bookings: [
      ["BK-20415", "PO-884102", 1, true, ssccs(471000, 3)],
      ["BK-20417", "PO-884213", 2, true, ssccs(482100, 240)],
      ["BK-20422", "PO-884390", 3, false, ssccs(771000, 96)],
      [
        "BK-20426",
        "PO-884417",
        3,
        true,
        series(18, (at) => `HZN-4417-${String(at + 1).padStart(3, "0")}`),
      ],
      ["BK-20431", "PO-884512", 5, true, ssccs(905000, 1200)],
    ],
  },
  {
    name: "Sample Cargo",
    key: "tbk_sample-cargo",
    users: [{ email: "other-company@example.com", displayName: "Cargo receiver" }],
    bookings: [
      ["CFS-7730", "4500918274", 2, true, ssccs(113000, 12)],
      ["CFS-7734", "4500918311", 4, false, series(40, (at) => `CTN${880001 + at}`)],
    ],
  },
];

async function seedCompany(services, { name, key, users, bookings }) {
  const { pool, clock, settings } = services;
  const { id } = await addCompany(services, name);
  await pool.query("update companies set office_email = 'office@example.com' where id = $1", [id]);
  await pool.query(
    "insert into platform_keys (company_id, key_hash, ending, created_at) values ($1, $2, $3, now())",
    [id, hashToken(key), key.slice(-4)],
  );
  for (const { authenticator, ...user } of users) {
    await addUser(services, id, { ...user, password: PASSWORD });
    await pool.query("update users set authenticator_secret = $1 where email = $2", [
      authenticator && encrypt(settings.secretKey, authenticator),
      user.email,
    ]);
  }
  await saveBookings(
    services,
    id,
    bookings.map(([reference, orderNumber, days, reviewed, expectedCodes]) => {
      const etd = format(addDays(clock.now(), days), "yyyy-MM-dd");
      return { reference, orderNumber, etd, reviewed, expectedCodes };
    }),
  );
}

/** Fills an empty database, and leaves any other alone. */
export async function seedOnce(services) {
  const { rowCount } = await services.pool.query("select from companies limit 1");
  if (rowCount === 0) for (const company of COMPANIES) await seedCompany(services, company);
}
