import { useEffect, useMemo } from "react";
import { createPresenter } from "../sync/presenter.js";
import { createCell } from "../sync/view.js";
import { clock } from "../utils/clock.js";
import { useGun } from "./useGun.js";
import { useSignal } from "./usePreferences.js";

const SHOWN_MS = 8000;
const UNTIL_DISMISSED = ["doubtful", "notSaved"];

// Every other result means "not counted", and sounds as Invalid does.
const SIGNALS = {
  matched: "matched",
  moved: "matched",
  duplicate: "duplicate",

  overOtherBooking: "over",
  overUnknown: "over",
};

function createReads(receiving, signal) {
  const result = createCell(null);
  let timer;

  function show(next, { silent }) {
    result.set(next);
    if (!silent) signal(next.complete ? "complete" : (SIGNALS[next.kind] ?? "invalid"));
    // An old "Matched" must not be taken for the next carton's.
    clearTimeout(timer);
    if (!UNTIL_DISMISSED.includes(next.kind)) timer = setTimeout(() => result.set(null), SHOWN_MS);
  }

  const { present, fromCamera, fromGun, stop } = createPresenter({
    clock,
    read: receiving.read,
    show,
  });
  const showFailure = () => present({ kind: "notSaved" });

  return {
    result,
    present,
    fromCamera,
    fromGun,
    dismiss: () => result.set(null),
    countAsOver: (doubtful) => receiving.countAsOver(doubtful).then(present),
    move: (id) => receiving.move(id).then(present),
    acknowledge: (ids) => receiving.acknowledge(ids).catch(showFailure),
    undo: (id, code) =>
      receiving
        .undo(id)
        .then((done) => done && show({ kind: "undone", code }, { silent: true }), showFailure),
    stop() {
      stop();
      clearTimeout(timer);
    },
  };
}

/** What a receiver does to a booking's cartons, each with its `result` shown and sounded. */
export function useReads(receiving) {
  const signal = useSignal();
  const reads = useMemo(() => createReads(receiving, signal), [receiving, signal]);
  useEffect(() => reads.stop, [reads]);
  useGun(reads.fromGun);
  return reads;
}
