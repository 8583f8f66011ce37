import { useEffect, useMemo, useState } from "react";
import { createPresenter } from "../sync/presenter.js";
import { clock } from "../utils/clock.js";
import { useGun } from "./useGun.js";
import { useLatest } from "./useLatest.js";
import { useSignal } from "./usePreferences.js";

const SHOWN_MS = 8000;
const UNTIL_DISMISSED = ["doubtful", "notSaved"];

const SIGNALS = {
  matched: "matched",
  moved: "matched",
  duplicate: "duplicate",
  opened: "duplicate",
  overOtherBooking: "over",
  overUnknown: "over",
};

/** Takes reads from the camera and a gun for a booking, and gives the result to show and sounds it. */
export function useReads(receiving) {
  const [result, setResult] = useState(null);
  const signal = useSignal();

  const show = useLatest((next, { silent }) => {
    setResult(next);
    if (!silent) signal(next.complete ? "complete" : (SIGNALS[next.kind] ?? "invalid"));
  });
  const presenter = useMemo(
    () => createPresenter({ clock, read: receiving.read, show }),
    [receiving, show],
  );
  useEffect(() => presenter.stop, [presenter]);
  useGun(presenter.fromGun);

  // An old "Matched" must not be taken for the next carton's.
  useEffect(() => {
    if (!result || UNTIL_DISMISSED.includes(result.kind)) return undefined;
    const timer = setTimeout(() => setResult(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [result]);

  const actions = useMemo(() => {
    const { present } = presenter;
    const showFailure = () => present({ kind: "notSaved" });
    return {
      present,
      fromCamera: presenter.fromCamera,
      fromGun: presenter.fromGun,
      dismiss: () => setResult(null),
      countAsOver: (doubtful) => receiving.countAsOver(doubtful).then(present),
      move: (id) => receiving.move(id).then(present),
      acknowledge: (ids) => receiving.acknowledge(ids).catch(showFailure),
      undo: (id, code) =>
        receiving.undo(id).then((done) => done && setResult({ kind: "undone", code }), showFailure),
    };
  }, [presenter, receiving]);

  return { result, actions };
}
