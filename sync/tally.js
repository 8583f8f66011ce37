import { countsOf } from "@tallybay/rules";
import { isUndone } from "./recordRules.js";

// How strong a scan's claim is to stand for its carton.
const [NONE, STANDS_IN, WAITING, COUNTED] = [0, 1, 2, 3];

/**
 * Which of a booking's cartons are scanned, from the phone's own records and the crew's log. Each
 * change is worked out for its one code, so a scan costs the same however many came before it.
 */
export function createTally(userId, ledger) {
  let expected = new Set();
  let crew = new Map();
  let crewVersion = 0;
  const idsByCode = new Map();
  const holders = new Map();
  const overs = new Set();
  // Codes held by a stand-in, which any news from the log may settle.
  const provisional = new Set();

  /** The server's latest word on a scan, from its answer or from the crew's log. */
  function standingOf(id) {
    const [answered, logged] = [ledger.scans.get(id)?.standing, crew.get(id)];
    return logged && !(answered?.version > logged.version) ? logged : answered;
  }

  function claimOf(id, code) {
    const own = ledger.scans.get(id);
    if (own && isUndone(own)) return NONE;
    const standing = standingOf(id);
    if (!standing) return own?.syncState === "pending" ? WAITING : NONE;
    if (standing.state === "counted") return COUNTED;
    if (standing.state !== "duplicate") return NONE;
    // Either the log has yet to show the scan that this one lost to, or that scan is ours and undone,
    // and the server is about to count this one in its place.
    const isHeir = !own && standing.userId !== userId && expected.has(code);
    return standing.version > crewVersion || isHeir ? STANDS_IN : NONE;
  }

  function reconsider(code) {
    let [holder, strongest] = [null, NONE];
    for (const id of idsByCode.get(code)) {
      const claim = claimOf(id, code);
      if (claim > strongest) [holder, strongest] = [id, claim];
    }
    if (holder) holders.set(code, holder);
    else holders.delete(code);
    if (holder && !expected.has(code)) overs.add(code);
    else overs.delete(code);
    return strongest;
  }

  function update({ id, code }) {
    const ids = idsByCode.get(code) ?? [];
    if (!ids.includes(id)) idsByCode.set(code, [...ids, id]);
    if (reconsider(code) === STANDS_IN) provisional.add(code);
  }

  /** The colleague whose scan a carton is counted by, or null if it is the receiver's own. */
  function colleagueOf(id) {
    const own = ledger.scans.get(id);
    if (own) return (standingOf(id)?.state === "duplicate" && own.standing?.countedBy) || null;
    return crew.get(id).userId === userId ? null : crew.get(id).scannedBy;
  }

  const updateAll = () => idsByCode.forEach(([id], code) => update({ id, code }));

  return {
    holders,
    overs,
    standingOf,
    update,
    scanOf: (id) => ledger.scans.get(id) ?? crew.get(id),
    colleagueOf,
    crewScans: () => crew.values(),
    crewVersion: () => crewVersion,
    counts: () => countsOf(expected.size, holders.size - overs.size, overs.size),

    setExpected(codes) {
      if (!codes || codes === expected) return;
      expected = codes;
      updateAll();
    },

    takeCrewScans({ fromStart, version, scans }) {
      crewVersion = version;
      if (fromStart) {
        crew = new Map();
        updateAll();
      }
      for (const scan of scans) {
        crew.set(scan.id, scan);
        update(scan);
      }
      for (const code of provisional) if (reconsider(code) !== STANDS_IN) provisional.delete(code);
    },
  };
}
