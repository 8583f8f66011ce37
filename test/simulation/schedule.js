import assert from "node:assert/strict";
import { reopenBooking, withdrawBooking } from "../../server/bookings/lifecycle.js";
import { Refusal } from "../../server/refusal.js";
import { settled } from "../support/fakeClock.js";
import { createRandom } from "../support/random.js";
import { checkPhone, checkServer } from "./checks.js";
import { createDevice } from "./device.js";
import { createNetwork } from "./network.js";
import { RECEIVER_ACTIONS, createWitness, seeRejections } from "./receivers.js";
import { CARTONS, createStation } from "./station.js";

const DAY_MS = 86400000;

const WEIGHTS = {
  receive: 36,
  network: 26,
  wake: 8,
  wait: 4,
  look: 3,
  signal: 4,
  kill: 4,
  office: 5,
  switchUser: 2,
  expire: 1,
  stepClock: 1,
  fillStorage: 2,
  race: 3,
};

const EVENTS = {
  async receive(world, device) {
    const { random } = world;
    const rows = device.dock().rows.get();
    const row = random.pick([...rows, ...rows.filter(({ reference }) => reference === "BK-1")]);
    if (!row) return;
    const userId = device.dock().user.id;
    const receiving = await device.show(row.id);
    const { listings } = receiving.state.get();
    const action = random.weighted({ scan: 14, undo: 8, move: 1, close: 1, acknowledge: 1 });
    if (listings)
      await RECEIVER_ACTIONS[action](world, {
        device,
        receiving,
        listings,
        userId,
        bookingId: row.id,
      });
  },

  async network({ random, network }) {
    for (let steps = 1 + random.below(4); steps > 0; steps -= 1) await network.step();
  },

  async office({ random, services, stations: [station] }) {
    const booking = random.pick(station.bookings);
    const changes = {
      relist: () =>
        station.list(
          booking,
          CARTONS.filter((code) => booking.codes.includes(code) !== random.chance(0.12)),
        ),
      withdraw: () => withdrawBooking(services, station.id, booking.reference),
      reopen: () =>
        reopenBooking(services, station.id, booking.reference, { reason: "Second truck" }),
    };
    await changes[random.weighted({ relist: 3, withdraw: 1, reopen: 5 })]().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  },

  race: ({ network }) => network.race(),
  wake: (world, device) => void device.phone.wake(),
  wait: ({ random }, device) => device.clock.advance(random.pick([2000, 5000, 60000])),
  look: (world, device) => device.life.look(null),
  signal: ({ random }, device) => (device.offline = random.chance(0.4)),
  kill: ({ random }, { life }) =>
    Object.assign(life, { writesLeft: random.below(5), lastWriteLands: random.chance(0.5) }),
  switchUser: (world, device) => device.outcomeOf(device.phone.signOut()),
  expire: ({ services }, device) =>
    services.pool.query("update sessions set last_used_at = '2000-01-01' where user_id = $1", [
      device.dock().user.id,
    ]),
  stepClock: ({ random }, device) => device.clock.step(random.pick([-400, -1, 1, 400]) * DAY_MS),
  fillStorage: ({ random }, { storage }) =>
    (storage.capacity = random.pick([0, storage.used, Infinity])),
};

async function causeTrouble(world) {
  const { random, network, devices } = world;
  const steps = 40 + random.below(60);
  const restartAt = random.below(steps * 12);
  for (let step = 0; step < steps; step += 1) {
    const device = random.pick(devices);
    if (step === restartAt) await Promise.all([network.dropAll(), world.restartServer()]);
    else if (device.life.dead) await device.start();
    else if (!device.dock()) await device.signIn(random.pick(world.users));
    else await EVENTS[random.weighted(WEIGHTS)](world, device);
    await settled();
  }
}

/** With the faults over, signs each of a phone's users in on it in turn. */
async function asEachUser({ devices }, visit) {
  for (const device of devices) {
    await device.catchUp();
    const isSignedIn = (user) => device.dock()?.user.id === user.id;
    for (const user of [...device.users].sort((a, b) => isSignedIn(b) - isSignedIn(a))) {
      if (!isSignedIn(user)) {
        await device.outcomeOf(device.phone.signOut());
        await device.signIn(user);
      }
      await visit(device, user);
    }
  }
}

async function recoverAndCheck(world) {
  const { devices, network, witness, users } = world;
  for (const device of devices) {
    Object.assign(device.life, { writesLeft: Infinity });
    [device.offline, device.storage.capacity] = [false, Infinity];
    if (device.life.dead) await device.start();
  }
  await asEachUser(world, async (device) => {
    assert.equal(device.dock().status.get().pendingItemCount, 0, "an outbox does not drain");
    for (const row of device.dock().rows.get()) {
      if (row.rejectedCount + row.duplicateCount > 0)
        seeRejections(witness, await device.show(row.id));
    }
  });
  await network.landStrays();

  const tallies = await checkServer(world);
  for (const device of devices) {
    await device.catchUp();
    await checkPhone(
      device,
      users.find(({ id }) => id === device.dock().user.id),
      tallies,
    );
  }
}

/** Runs one seeded schedule of faults against `host.app`, and throws if any promise is broken. */
export async function runSchedule(seed, services, host) {
  const random = createRandom(seed);
  const network = createNetwork(random, () => host.app);
  const stations = [await createStation(services, 3), await createStation(services, 1)];
  const users = stations.flatMap((station) => station.users);
  const devices = Array.from({ length: 2 + random.below(2) }, () => createDevice(network));
  const world = {
    random,
    network,
    services,
    stations,
    users,
    devices,
    witness: createWitness(),
    restartServer: host.restart,
  };
  try {
    for (const [at, device] of devices.entries()) {
      await device.start();
      await device.signIn(users[at]);
    }
    await causeTrouble(world);
    await recoverAndCheck(world);
  } catch (error) {
    throw new Error(`SIMULATION_SEED=${seed} failed: ${error.message}`, { cause: error });
  } finally {
    for (const { life } of devices) life.dead = true;
    await network.drain();
  }
}
