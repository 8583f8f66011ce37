import { LIMITS, cleanText } from "@tallybay/rules";
import { MEGABYTE } from "../http/bodies.js";
import { day, flag, list, nullable, object, string, text } from "../http/schemas.js";
import { NAME_LENGTH, checkedName } from "../names.js";
import { crewScan, keptClose } from "../receiving/schemas.js";
import { reopenBooking, setReviewed, withdrawBooking } from "./lifecycle.js";
import { getBooking, listBookings } from "./read.js";
import { checkedBooking, saveBookings } from "./save.js";
import { bookingFields, status } from "./schemas.js";

const tags = ["Bookings"];

const fullBooking = object({
  ...bookingFields,
  expectedCodes: list(string),
  lateScans: list(crewScan),
  refusedCloses: list(keptClose),
});

export function platformBookingRoutes(app, services) {
  const url = "/platform/bookings/:reference";
  const onBooking = (schema, act) => ({
    schema: {
      ...schema,
      tags,
      params: object({ reference: text(NAME_LENGTH) }),
      response: { 200: fullBooking },
    },
    handler: ({ companyId, params, body }) =>
      act(services, companyId, checkedName("reference", params.reference), body),
  });

  app.get("/platform/bookings", {
    schema: {
      tags,
      summary: "List bookings by reference, without their cartons, 500 a page",
      querystring: object({}, { status, after: text(NAME_LENGTH, 0) }),
      response: { 200: object({ bookings: list(object(bookingFields)), next: nullable(string) }) },
    },
    handler: ({ companyId, query }) =>
      listBookings(services, companyId, {
        status: query.status,
        after: cleanText(query.after ?? ""),
        limit: 500,
      }),
  });

  app.put(url, {
    bodyLimit: 8 * MEGABYTE,
    ...onBooking(
      {
        summary: "Create or replace a booking",
        body: object(
          {
            orderNumber: text(NAME_LENGTH),
            etd: day,
            expectedCodes: list(text(LIMITS.readLength), LIMITS.cartonsPerBooking),
          },
          { reviewed: flag },
        ),
      },
      putBooking,
    ),
  });
  app.get(url, onBooking({ summary: "Read a booking" }, getBooking));
  app.patch(
    url,
    onBooking({ summary: 'Set "reviewed"', body: object({ reviewed: flag }) }, setReviewed),
  );
  app.delete(url, onBooking({ summary: "Withdraw a booking from the dock" }, withdrawBooking));
  app.post(
    `${url}/reopen`,
    onBooking(
      { summary: "Reopen a closed booking", body: object({ reason: text(LIMITS.noteLength) }) },
      reopenBooking,
    ),
  );
}

async function putBooking(services, companyId, reference, body) {
  await saveBookings(services, companyId, [checkedBooking(reference, body)]);
  return getBooking(services, companyId, reference);
}
