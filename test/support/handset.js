import { randomUUID } from "node:crypto";
import { createPhone } from "../../sync/phone.js";
import { A, B, C } from "./codes.js";
import { createFakeClock, settled } from "./fakeClock.js";
import { createMemoryBackend } from "./memoryBackend.js";
import { createMemoryStorage, createMemoryTokenStore } from "./memoryStorage.js";

/** The real engine on a phone's stand-in storage and clock. Each step waits until the engine is idle. */
export async function createHandset(
  connect,
  { storage = createMemoryStorage(), tokenStore = createMemoryTokenStore() } = {},
) {
  const idle = async (step) => {
    const result = await step;
    await settled();
    return result;
  };
  const handset = {
    storage,
    tokenStore,
    session: () => handset.phone.state.get(),
    dock: () => handset.session().dock,
    status: () => handset.dock().status.get(),
    rows: () => handset.dock().rows.get(),
    sync: () => idle(handset.phone.wake()),
    signOut: () => idle(handset.phone.signOut()),

    async signIn({ email, password }) {
      await handset.phone.signIn(email, password);
      await handset.sync();
      return handset;
    },

    /** Starts afresh on what is stored, with no warning to the engine that was running. */
    async restart() {
      handset.clock = createFakeClock();
      handset.phone = createPhone({
        storage,
        tokenStore,
        connect,
        newId: randomUUID,
        clock: handset.clock,
      });
      await idle(handset.phone.start());
      return handset;
    },

    async open({ id }) {
      const receiving = handset.dock().receiving(id);
      const release = await idle(receiving.hold());
      const view = receiving.state.get;
      return {
        ...receiving,
        release,
        view,
        scan: (code, source = "scanner") => idle(receiving.read(code, source)),
        undo: (scan) => idle(receiving.undo(scan.id)),
        close: (note) => idle(receiving.close(note)),
        rejections: () => view().listings.rejections(),
        /** Scanned, short and over. */
        counts: () =>
          ["scannedCount", "shortCount", "overCount"].map((name) => view().counts[name]),
      };
    },
  };
  return handset.restart();
}

export async function joinCrew(backend, booking, name) {
  const account = backend.addAccount(name);
  const handset = await (await createHandset(backend.connect)).signIn(account);
  return { account, handset, screen: await handset.open(booking) };
}

/** The stand-in backend with the booking BK-1, and one receiver who has it open. */
export async function startShift(codes = [A, B, C]) {
  const backend = createMemoryBackend();
  const booking = backend.put("BK-1", codes);
  return { backend, booking, ...(await joinCrew(backend, booking, "Door 1")) };
}
