export const LIMITS = Object.freeze({
  codeLength: 48,
  // The largest barcode, a numeric QR code, holds 7,089 characters.
  readLength: 8000,
  noteLength: 500,
  cartonsPerBooking: 50000,
  scansPerBatch: 1000,
});
