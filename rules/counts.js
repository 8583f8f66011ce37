/** A scan's label, given whether its own booking expects it and which other booking does. */
export function classify(expected, otherBookingRef) {
  if (expected) return { result: "matched", otherBookingRef: null };
  if (otherBookingRef) return { result: "overOtherBooking", otherBookingRef };
  return { result: "overUnknown", otherBookingRef: null };
}

export const countsOf = (expectedCount, scannedCount, overCount) => ({
  expectedCount,
  scannedCount,
  shortCount: expectedCount - scannedCount,
  overCount,
});

/** A receive's four counts and two lists. */
export function summarise(expectedCodes, scannedCodes) {
  const expected = new Set(expectedCodes);
  const scanned = new Set(scannedCodes);
  const shortCodes = [...expected].filter((code) => !scanned.has(code));
  const overCodes = [...scanned].filter((code) => !expected.has(code));
  return {
    ...countsOf(expected.size, expected.size - shortCodes.length, overCodes.length),
    shortCodes,
    overCodes,
  };
}
