import {
  count,
  day,
  flag,
  list,
  nullable,
  object,
  oneOf,
  string,
  timestamp,
  uuid,
} from "../http/schemas.js";
import { closeFields, keptClose, labelFields, tallyFields } from "../receiving/schemas.js";
import { RECEIPTS_PER_PAGE, readReceipts } from "./read.js";

const carton = object({
  code: string,
  result: oneOf(...labelFields.result.enum, "short"),
  otherBookingRef: nullable(string),
  scannedBy: nullable(string),
  scannedAt: nullable(timestamp),
  source: nullable(string),
  late: flag,
});

const receipt = object({
  id: uuid,
  bookingId: uuid,
  reference: string,
  orderNumber: string,
  etd: day,
  opening: count,
  reopenReason: nullable(string),
  revision: count,
  cause: oneOf("close", "late_scan", "second_close"),
  createdAt: timestamp,
  ...closeFields,
  closed: { ...object(tallyFields), description: "The counts as the receiver saw them" },
  reconciled: { ...object(tallyFields), description: "All that the server knows, late scans too" },
  lateCodes: list(string),
  refusedCloses: list(keptClose),
  cartons: list(carton),
});

export function receiptRoutes(app, services) {
  app.get("/platform/receipts", {
    schema: {
      tags: ["Receipts"],
      summary: "Every revision of every receipt, oldest first",
      querystring: object(
        {},
        {
          after: { ...string, pattern: "^\\d{0,15}$", description: "The last answer's `next`" },
          limit: {
            ...string,
            pattern: "^[1-9]\\d{0,5}$",
            description: `At most ${RECEIPTS_PER_PAGE}`,
          },
        },
      ),
      response: { 200: object({ receipts: list(receipt), next: string }) },
    },
    handler: ({ companyId, query: { after, limit } }) =>
      readReceipts(services, companyId, { after, limit }),
  });
}
