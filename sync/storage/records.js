import { isReceive, openRejection, waitingKind } from "../recordRules.js";

const SCANS_PER_PAGE = 50;
const READ_CHARACTERS_PER_PAGE = 8000;

const headerOf = ({ id, reference, orderNumber, etd, reviewed, opening, expectedCount }) => ({
  id,
  reference,
  orderNumber,
  etd,
  reviewed,
  opening,
  expectedCount,
});

const isFull = ({ records }) =>
  records.length >= SCANS_PER_PAGE ||
  records.reduce((sum, scan) => sum + scan.rawValue.length, 0) >= READ_CHARACTERS_PER_PAGE;

/**
 * The receiver's own scans, undos and receives, in a ledger for each booking. Each stored page is
 * complete in itself; the outbox and the sequence counter are derived from the pages.
 */
export async function openRecords(documents, onChange = () => {}) {
  const ledgers = new Map();
  const pageOf = new WeakMap();
  let lastSeq = 0;

  function ledgerOf(bookingId) {
    if (!ledgers.has(bookingId)) {
      ledgers.set(bookingId, {
        bookingId,
        booking: null,
        scans: new Map(),
        inOrder: [],
        receives: [],
        waiting: new Set(),
        waitingScans: new Set(),
        rejected: new Set(),
        duplicates: new Set(),
        unreadable: new Set(),
        pageCount: 0,
        lastPage: null,
      });
    }
    return ledgers.get(bookingId);
  }

  function index(record) {
    const ledger = ledgerOf(record.bookingId);
    const keep = (set, belongs) => (belongs ? set.add(record) : set.delete(record));
    keep(ledger.waiting, waitingKind(record));
    keep(ledger.waitingScans, waitingKind(record) === "scan");
    keep(ledger.rejected, openRejection(record));
    keep(ledger.duplicates, openRejection(record)?.error === "duplicate");
    lastSeq = Math.max(lastSeq, record.seq, record.undo?.seq ?? 0);
  }

  function adopt(page, record) {
    const ledger = ledgerOf(record.bookingId);
    ledger.booking = page.booking;
    pageOf.set(record, page);
    if (isReceive(record)) ledger.receives.push(record);
    else {
      ledger.scans.set(record.id, record);
      ledger.inOrder.push(record);
    }
    index(record);
  }

  /** Reads the pages that haven't been read yet. One that fails stays as it is, to be tried again. */
  async function readPages(ledger) {
    const readPage = async (name) => {
      const page = { name, ...(await documents.read(name)) };
      if (!ledger.unreadable.has(name)) return;
      for (const record of page.records) adopt(page, record);
      ledger.unreadable.delete(name);
      if (name === `scans:${ledger.bookingId}:${ledger.pageCount - 1}`) ledger.lastPage = page;
    };
    if (ledger.unreadable.size === 0) return;
    await Promise.all([...ledger.unreadable].map((name) => readPage(name).catch(() => {})));
    for (const list of [ledger.inOrder, ledger.receives]) list.sort((a, b) => a.seq - b.seq);
  }

  const readAllPages = () => Promise.all([...ledgers.values()].map(readPages));

  for (const name of [...documents.names("scans:"), ...documents.names("receive:")]) {
    const [kind, bookingId, number] = name.split(":");
    const ledger = ledgerOf(bookingId);
    ledger.unreadable.add(name);
    if (kind === "scans") ledger.pageCount = Math.max(ledger.pageCount, Number(number) + 1);
  }
  await readAllPages();

  function pageFor(ledger, record, booking) {
    const newPage = (name) => ({ name, booking: headerOf(booking), records: [] });
    if (isReceive(record)) return newPage(`receive:${booking.id}:${record.id}`);
    if (!ledger.lastPage || isFull(ledger.lastPage)) {
      ledger.lastPage = newPage(`scans:${booking.id}:${ledger.pageCount}`);
      ledger.pageCount += 1;
    }
    return ledger.lastPage;
  }

  const total = (set) => [...ledgers.values()].reduce((sum, ledger) => sum + ledger[set].size, 0);

  return {
    ledgers,
    ledgerOf,
    readAllPages,
    total,
    nextSeq: () => (lastSeq += 1),

    /** Stores a new scan or receive. It exists only once this resolves. */
    add: (booking, record) =>
      documents.write(async (store) => {
        const page = pageFor(ledgerOf(booking.id), record, booking);
        await store(page.name, { booking: page.booking, records: [...page.records, record] });
        page.records.push(record);
        adopt(page, record);
        onChange([record]);
      }),

    /** Stores what the receiver did, as `[record, fields]` pairs. Each holds only once it is saved. */
    change: (changes) =>
      documents.write(async (store) => {
        const fieldsOf = new Map(changes);
        for (const { name, booking, records } of new Set(
          changes.map(([record]) => pageOf.get(record)),
        )) {
          await store(name, {
            booking,
            records: records.map((each) => ({ ...each, ...fieldsOf.get(each) })),
          });
          const changed = records.filter((record) => fieldsOf.has(record));
          for (const record of changed) index(Object.assign(record, fieldsOf.get(record)));
          onChange(changed);
        }
      }),

    /**
     * Takes `[record, fields]` pairs from the server. They hold at once, so a full phone still
     * drains; if they are never saved, the records are sent again and get the same answers.
     */
    settle(answers) {
      for (const [record, fields] of answers) {
        if (!ledgers.has(record.bookingId)) continue;
        const { name, booking, records } = pageOf.get(record);
        index(Object.assign(record, fields));
        documents.writeSoon(name, () => ({ booking, records }));
      }
      onChange(answers.map(([record]) => record));
    },

    async forget(bookingId) {
      const names = ["receive", "scans"].flatMap((kind) =>
        documents.names(`${kind}:${bookingId}:`),
      );
      for (const name of names) await documents.remove(name);
      ledgers.delete(bookingId);
    },
  };
}

/** Whether a ledger holds anything that isn't safely with the server and seen by its receiver. */
export const isUnsettled = (ledger) =>
  Boolean(ledger) && ledger.waiting.size + ledger.rejected.size + ledger.unreadable.size > 0;
