import assert from "node:assert/strict";
import { test } from "node:test";
import { createPresenter } from "../../sync/presenter.js";
import { A, B } from "../support/codes.js";
import { startShift } from "../support/handset.js";

const POSTAL = "]C142031415";

async function setUp() {
  const { handset, screen } = await startShift();
  const { clock } = handset;
  const shown = [];
  const show = ({ kind }, { silent }) => shown.push(silent ? `silent ${kind}` : kind);
  const presenter = createPresenter({ clock, read: screen.read, show });
  async function film(ms, reads, options) {
    for (let time = 0; time < ms; time += 33) {
      for (const read of reads) presenter.fromCamera(read, options);
      await clock.advance(33);
    }
  }
  async function fire(...reads) {
    for (const read of reads) await Promise.all([presenter.fromGun(read), clock.advance(75)]);
  }
  return { clock, screen, shown, film, fire };
}

test("a label gives one result while it is in view, and another after it has been away", async () => {
  const { shown, film } = await setUp();
  await film(1500, [`00${A}`, `]d200${A}3702`]);
  await film(33, [B]);
  await film(1500, [`00${A}`]);
  await film(5000, []);
  await film(500, [`00${A}`]);
  assert.deepEqual(shown, ["matched", "matched", "duplicate"]);
});

test("a label's other barcodes stay unseen and unheard, before its SSCC or after", async () => {
  const { shown, film, fire, screen } = await setUp();
  await film(300, [POSTAL]);
  await film(6000, [POSTAL, A, "19528760000013"]);
  await film(4000, []);
  await fire(POSTAL, "]C1910077", `]C100${B}`, "19528760000013");
  await film(4000, []);
  assert.deepEqual(
    [shown, screen.counts()],
    [
      ["matched", "matched"],
      [2, 1, 0],
    ],
  );
});

test("a doubtful read is shown once no carton has been read for two seconds", async () => {
  const { shown, film } = await setUp();
  await film(100, [A]);
  await film(1900, [POSTAL]);
  assert.deepEqual(shown, ["matched"]);
  await film(3000, [POSTAL]);
  assert.deepEqual(shown, ["matched", "doubtful"]);
});

test("a gun's separate pull soon after a carton is offered later, in silence", async () => {
  const { shown, fire, clock } = await setUp();
  await fire(A);
  await clock.advance(1000);
  await fire("ODD-CARTON");
  assert.deepEqual(shown, ["matched"]);
  await clock.advance(1000);
  assert.deepEqual(shown, ["matched", "silent doubtful"]);
});

test("under a sheet the camera counts nothing, and takes the label once the sheet is gone", async () => {
  const { shown, film } = await setUp();
  await film(500, [A], { paused: true });
  assert.deepEqual(shown, []);
  await film(100, [A]);
  assert.deepEqual(shown, ["matched"]);
});
