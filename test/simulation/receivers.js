import assert from "node:assert/strict";
import { KILLED } from "./device.js";
import { CARTONS } from "./station.js";

/** What the receivers saw on their screens: the tally that the server is held to. */
export const createWitness = () => ({
  scans: new Map(),
  // Reads during which the app died, which may or may not have been saved.
  unsure: new Set(),
  undone: new Set(),
  maybeUndone: new Set(),
  closes: [],
  rejections: new Set(),
});

export const readKey = (userId, bookingId, code) => `${userId} ${bookingId} ${code}`;

export function seeRejections(witness, receiving) {
  const rejections = receiving.state.get().listings?.rejections() ?? [];
  for (const { kind, id } of rejections) witness.rejections.add(`${kind} ${id}`);
  return rejections.map(({ id }) => id);
}

function seeRead(witness, { device, userId }, bookingId, code, result) {
  if (result === KILLED) {
    witness.unsure.add(readKey(userId, bookingId, code));
  } else if (result.kind === "duplicate") {
    const couldBe = [...witness.unsure].some((key) => key.endsWith(`${bookingId} ${code}`));
    assert.ok(witness.scans.has(result.id) || couldBe, "a carton nobody scanned was a duplicate");
  } else if (result.id) {
    witness.scans.set(result.id, { id: result.id, device, userId, bookingId, code });
  }
}

/** The things that a receiver does with a booking on the screen. */
export const RECEIVER_ACTIONS = {
  async scan({ random, witness }, at) {
    // Sometimes two reads at once, as from a gun, and sometimes of the same carton.
    const codes = Array.from({ length: random.pick([1, 1, 2, 3]) }, () => random.pick(CARTONS));
    const results = await Promise.all(
      codes.map((code) => at.device.outcomeOf(at.receiving.read(`]C100${code}`, "scanner"))),
    );
    codes.forEach((code, index) => seeRead(witness, at, at.bookingId, code, results[index]));
  },

  async undo({ random, witness }, { device, receiving, listings }) {
    const shown = [
      ...listings.recentScans().slice(0, 2),
      listings.scanOfCarton(random.pick(CARTONS)),
    ];
    const scan = random.pick(shown.filter((each) => each?.canUndo));
    if (!scan) return;
    const outcome = await device.outcomeOf(receiving.undo(scan.id));
    if (outcome === true) witness.undone.add(scan.id);
    if (outcome === KILLED) witness.maybeUndone.add(scan.id);
  },

  async move({ random, witness }, at) {
    const { device, receiving, listings } = at;
    const code = random.pick(listings.overCodes().filter(listings.homeOf));
    if (!code) return;
    const [{ id }, home] = [listings.scanOfCarton(code), listings.homeOf(code)];
    const outcome = await device.outcomeOf(receiving.move(id));
    if (outcome.kind === "moved") {
      seeRead(witness, at, home.id, code, outcome.counted);
      witness.undone.add(id);
    } else if (outcome === KILLED || outcome.kind === "notSaved") {
      seeRead(witness, at, home.id, code, KILLED);
      witness.maybeUndone.add(id);
    }
  },

  async close({ random, witness }, { device, receiving, userId, bookingId }) {
    const note = `close ${random.below(1e9)}`;
    const scans = [...witness.scans.values()].filter(
      (scan) => scan.device === device && scan.userId === userId && scan.bookingId === bookingId,
    );
    const { counts } = receiving.state.get();
    if ((await device.outcomeOf(receiving.close(note))) === true)
      witness.closes.push({ note, userId, counts, scans });
  },

  acknowledge: ({ witness }, { device, receiving }) =>
    device.outcomeOf(receiving.acknowledge(seeRejections(witness, receiving))),
};
