import { LIMITS, SOURCES } from "@tallybay/rules";
import {
  count,
  flag,
  list,
  nullable,
  object,
  oneOf,
  string,
  text,
  timestamp,
  uuid,
} from "../http/schemas.js";

const source = oneOf(...SOURCES);
const state = oneOf("counted", "duplicate", "lapsed", "undone");

export const labelFields = {
  result: oneOf("matched", "overOtherBooking", "overUnknown"),
  otherBookingRef: nullable(string),
};

export const newScan = object({
  id: uuid,
  bookingId: uuid,
  rawValue: text(LIMITS.readLength, 0),
  code: text(LIMITS.readLength),
  source,
  scannedAt: timestamp,
});

/** Where a scan stands on the server, as of the booking's scan version `version`. */
export const standingFields = { ...labelFields, state, late: flag, version: count };

const scanFields = {
  id: uuid,
  code: string,
  userId: uuid,
  scannedBy: string,
  scannedAt: timestamp,
};

export const crewScan = object({
  ...scanFields,
  ...labelFields,
  bookingId: uuid,
  rawValue: string,
  source,
  syncState: { ...oneOf("synced"), default: "synced" },
  deleted: { ...flag, default: false },
});

export const feedScan = object({ ...scanFields, ...standingFields });

const MOST_ITEMS = 4 * LIMITS.cartonsPerBooking;
const codes = list(text(LIMITS.codeLength), MOST_ITEMS);

export const tallyFields = {
  expectedCount: count,
  scannedCount: count,
  shortCount: count,
  overCount: count,
  shortCodes: codes,
  overCodes: codes,
};

export const newReceive = object(
  { id: uuid, bookingId: uuid, closedAt: timestamp, ...tallyFields },
  {
    note: nullable(text(LIMITS.noteLength, 0)),
    opening: count,
    scanIds: list(uuid, MOST_ITEMS),
    undoneScanIds: list(uuid, MOST_ITEMS),
  },
);

export const closeFields = { closedBy: string, closedAt: timestamp, note: nullable(string) };

export const keptClose = object({ ...closeFields, refusal: string, ...tallyFields });
