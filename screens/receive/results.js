// How each result looks and reads. `aside` follows the title, and `detail` is a line of its own.
const RESULTS = {
  matched: ({ complete }) => ({
    tone: "good",
    icon: "checkmark-circle",
    title: "Matched",
    aside: complete && "That was the last carton",
  }),
  duplicate: ({ scannedBy }) => ({
    tone: "info",
    icon: "copy",
    title: "Duplicate",
    aside: `Already scanned${scannedBy ? ` by ${scannedBy}` : ""}`,
  }),
  overOtherBooking: ({ otherBookingRef }) => ({
    tone: "warning",
    icon: "alert-circle",
    title: `Over – on booking ${otherBookingRef}`,
  }),
  overUnknown: () => ({ tone: "warning", icon: "help-circle", title: "Over – unknown" }),
  invalid: ({ reason }) => ({
    tone: "danger",
    icon: "close-circle",
    title: "Invalid",
    aside: reason,
  }),
  doubtful: ({ reason, hint }) => ({ tone: "neutral", title: reason, aside: hint }),
  moved: ({ otherBookingRef }) => ({
    tone: "good",
    icon: "arrow-redo",
    title: `Moved to ${otherBookingRef}`,
  }),
  undone: () => ({ tone: "neutral", icon: "arrow-undo", title: "Undone" }),
  opened: () => ({
    tone: "info",
    icon: "open-outline",
    title: "Booking found",
    detail: "Scan that carton again to count it",
  }),
  notSaved: () => ({
    tone: "danger",
    icon: "warning",
    title: "Not saved",
    detail: "That didn't count. Free some storage, then do it again.",
  }),
  closed: () => ({
    tone: "danger",
    icon: "lock-closed",
    title: "Not counted",
    detail: "The booking is read-only",
  }),
  noList: () => ({
    tone: "danger",
    icon: "cloud-offline",
    title: "Not counted",
    detail: "The carton list isn't on this phone yet",
  }),
  ready: () => ({
    tone: "neutral",
    icon: "scan",
    title: "Ready",
    detail: "Scan the next carton",
  }),
};

export const wordsOfResult = (result) => RESULTS[result.kind](result);
