import { randomUUID } from "node:crypto";
import { createPhone } from "../../sync/phone.js";
import { connectTo } from "../../utils/api.js";
import { createFakeClock, settled } from "../support/fakeClock.js";
import { createMemoryStorage, createMemoryTokenStore } from "../support/memoryStorage.js";

export const KILLED = Symbol("killed");

const WRITES = ["setItem", "removeItem", "write"];
const never = () => new Promise(() => {});

/** A store as one run of the app sees it: when its writes are used up, the app is dead. */
function mortal(store, life) {
  const guard =
    (name) =>
    async (...args) => {
      if (WRITES.includes(name) && (life.writesLeft -= 1) < 0 && !life.dead) {
        if (life.lastWriteLands) await store[name](...args).catch(() => {});
        life.dead = true;
      }
      return life.dead ? never() : store[name](...args);
    };
  const methods = Object.keys(store).filter((name) => typeof store[name] === "function");
  return Object.fromEntries(methods.map((name) => [name, guard(name)]));
}

/** A phone that runs the real engine and HTTP client, and can be killed between any two writes. */
export function createDevice(network) {
  const storage = createMemoryStorage();
  const tokenStore = createMemoryTokenStore();

  const device = {
    storage,
    offline: false,
    users: new Set(),
    dock: () => !device.life.dead && device.phone.state.get().dock,

    async start() {
      if (device.life) device.life.dead = true;
      const life = { writesLeft: Infinity, isDown: () => life.dead || device.offline };
      const client = connectTo("http://localhost", { adapter: network.adapterFor(life) });
      const watch = (handlers) => {
        life.look = handlers.onLook;
        return { reconnect() {}, stop() {} };
      };
      const clock = createFakeClock();
      const phone = createPhone({
        storage: mortal(storage, life),
        tokenStore: mortal(tokenStore, life),
        connect: (token) => ({ ...client(token), watch }),
        newId: randomUUID,
        clock,
      });
      Object.assign(device, { life, clock, phone, screen: null });
      await device.outcomeOf(phone.start());
    },

    /** What the receiver sees of an action: its result, its error, or KILLED. */
    async outcomeOf(action) {
      let outcome = KILLED;
      const see = (value) => (outcome = value);
      action.then(see, see);
      await settled();
      if (outcome === KILLED && !device.life.dead)
        throw new Error("An action waited for the network");
      return outcome;
    },

    async signIn(user) {
      device.users.add(user);
      device.phone.signIn(user.email, user.password).catch(() => {});
      await network.drain(device.life);
    },

    catchUp() {
      device.phone.wake();
      return network.drain();
    },

    /** Puts a booking on the screen. */
    async show(bookingId) {
      const dock = device.dock();
      if (device.screen?.dock !== dock || device.screen.bookingId !== bookingId) {
        device.screen?.release();
        const receiving = dock.receiving(bookingId);
        device.screen = { dock, bookingId, receiving, release: receiving.hold() };
        await settled();
      }
      return device.screen.receiving;
    },
  };
  return device;
}
