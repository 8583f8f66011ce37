import { count, day, flag, oneOf, string, timestamp, uuid } from "../http/schemas.js";

export const status = oneOf("open", "closed", "withdrawn");

export const queueFields = {
  id: uuid,
  reference: string,
  orderNumber: string,
  etd: day,
  reviewed: flag,
  status,
  opening: count,
  expectedCount: count,
  scannedCount: count,
};

export const bookingFields = {
  ...queueFields,
  companyId: uuid,
  version: count,
  updatedAt: timestamp,
};
