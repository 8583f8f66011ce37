import assert from "node:assert/strict";
import { test } from "node:test";
import { barcodeOf } from "../../dev/server/barcodes.js";
import { receiving, signedIn } from "../support/browserSuite.js";
import { A, B, C, D, ssccs } from "../support/codes.js";
import { filmOf } from "../support/film.js";

const OTHER_BARCODES = ["(420)31415", "(01)09528760000016"].map((text) => ({
  bcid: "gs1-128",
  text,
  dontlint: true,
}));

test("a film of 100 cartons with three barcodes each gives 100 matched and no over, untouched", async (t) => {
  const codes = ssccs(100);
  const scenes = codes.map((code, at) => OTHER_BARCODES.toSpliced(at % 3, 0, barcodeOf(code)));
  const { phone, one, booking } = await receiving(t, {
    codes,
    film: filmOf([[], [], ...scenes], 600),
  });
  // The film loops, so a machine too busy to see a carton still gets it on the next round.
  await phone.counts({ Scanned: 100, Over: 0 }, 200000);
  await phone.see("0 scans waiting");
  const times = (await one.counted(booking)).map(({ scannedAt }) => Date.parse(scannedAt));
  assert.equal(times.length, 100);
  t.diagnostic(`first to last carton: ${(times.at(-1) - times[0]) / 1000} s`);
});

test("500 gun scans with no pause, across all three tabs, give 500", async (t) => {
  const codes = ssccs(500);
  const { phone, one, booking } = await receiving(t, { codes });
  for (const [at, tab] of ["Expected", "Over", "Scan"].entries()) {
    await phone.tab(tab);
    await phone.fire(...codes.slice(at * 167, (at + 1) * 167).map((code) => `00${code}`));
  }
  await phone.banner("That was the last carton");
  await phone.counts({ Scanned: 500, Over: 0 });
  await phone.see("0 scans waiting");
  assert.deepEqual(
    (await one.counted(booking)).map(({ code, source }) => `${source} ${code}`),
    codes.map((code) => `scanner ${code}`),
  );
});

test("a gun may end a read with Tab or with nothing, and a doubtful read takes a tap", async (t) => {
  const { phone } = await receiving(t);
  await phone.fire("]C142031415");
  await phone.banner("Not a carton code");
  await phone.counts({ Over: 0 });
  await phone.tap("Count as over");
  await phone.page.keyboard.type(`${A}\t${B}`);
  await phone.page.keyboard.press("Tab");
  await phone.page.keyboard.type(C);
  await phone.counts({ Scanned: 3, Over: 1 });
});

test("on the Close summary a gun counts its carton, and neither closes nor writes the note", async (t) => {
  const { phone, company } = await receiving(t);
  await phone.tap("Close receive");
  await phone.fire(A);
  await phone.counts({ Scanned: 1 });
  await phone.field("Note (optional)").pressSequentially("Seal 4471", { delay: 80 });
  await phone.fire(`00${B}`, "]C142031415", C);
  await phone.counts({ Scanned: 3, Over: 0 });
  assert.deepEqual(
    [await phone.field("Note (optional)").inputValue(), await company.receipts()],
    ["Seal 4471", []],
  );
});

test("a torn label is found by its ending, and quick typing loses nothing", async (t) => {
  const { phone } = await receiving(t, { codes: [A, B, "HZN-4417-001"] });
  await phone.type(B.slice(-5));
  await phone.see(/^Only the end of a code/);
  await phone.tap(new RegExp(` ${B.slice(-6)}$`));
  await phone.tap("Type code");
  await phone.tap("Use letters");
  assert.equal(await phone.field("Carton code").getAttribute("inputmode"), "text");
  await phone.page.keyboard.type("hzn4417001\n");
  await phone.counts({ Scanned: 2, Over: 0 });
});

test("a scan is undone by a swipe or a button, and an over moves to its booking", async (t) => {
  const { phone, company, one, booking } = await receiving(t);
  const other = await company.put("BK-2", [D]);
  await phone.fire(A, B, D);
  await phone.counts({ Scanned: 2, Over: 1 });
  await phone.button(`Undo ${D}`).waitFor();

  const { y } = await phone.text(B.slice(-6)).boundingBox();
  const { mouse } = phone.page;
  await mouse.move(290, y + 15).then(() => mouse.down());
  await mouse.move(60, y + 15, { steps: 12 }).then(() => mouse.up());
  await phone.counts({ Scanned: 1 });
  await phone.tab("Expected");
  await phone.tap("Scanned: 1");
  assert.equal(await phone.text(C.slice(-6)).count(), 0);
  await phone.tap(`Undo ${A}`);
  await phone.tab("Over");
  await phone.tap("Move to BK-2");
  await phone.counts({ Scanned: 0, Over: 0 });
  await phone.see("0 scans waiting");
  assert.deepEqual(
    [(await one.counted(booking)).length, (await one.counted(other)).length],
    [0, 1],
  );
});

test("the Queue is searched, and a carton scanned there opens its booking with no signal", async (t) => {
  const { phone, company } = await signedIn(t, { film: filmOf([[barcodeOf(A)]], 600) });
  await company.put("BK-2", [D]);
  await phone.field("Search").fill(D.slice(-5));
  await phone.see("BK-2");
  assert.equal(await phone.text("BK-1").count(), 0);
  await phone.setOffline(true);
  await phone.fire(`]C100${D}`);
  await Promise.all([phone.banner("Booking found"), phone.counts({ Expected: 1 })]);
  await phone.tap("Back");
  await phone.tap("Find by camera");
  await phone.counts({ Expected: 3, Scanned: 1 });
});

test("the camera runs only on the Scan tab, and turning it off is remembered", async (t) => {
  const { phone } = await receiving(t);
  const camera = phone.page.locator("video");
  for (const [leave, comeBack] of [
    [() => phone.tab("Over"), () => phone.tab("Scan")],
    [() => phone.tap("Close receive"), () => phone.tap("Cancel")],
  ]) {
    await camera.waitFor();
    await leave();
    await camera.waitFor({ state: "detached" });
    await comeBack();
  }
  await phone.tap("Options");
  await phone.page.getByRole("switch", { name: "Camera" }).click();
  await phone.tap("Done");
  await phone.restartOffline();
  await phone.open("BK-1");
  await phone.see("Camera off");
});
