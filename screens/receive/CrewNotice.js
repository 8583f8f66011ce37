import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import Notice from "../../components/Notice.js";
import { useSyncStatus } from "../../hooks/useDock.js";
import { formatMoment, listOfNames } from "../../utils/format.js";
import { CREW_GAP } from "./CrewGapNotice.js";

function freshnessOf({ checking, crewAsOf }, { connection, serverProblem }) {
  const unreachable = connection === "offline" || Boolean(serverProblem);
  if (checking && !unreachable)
    return { tone: "neutral", icon: "sync", title: "Checking for the crew's latest scans…" };
  if (crewAsOf && !unreachable)
    return {
      tone: "good",
      icon: "cloud-done-outline",
      title: "Up to date with all that the crew has sent",
    };
  return {
    tone: "warning",
    icon: "cloud-offline-outline",
    title: crewAsOf
      ? `Offline: the crew's scans are as of ${formatMoment(crewAsOf)}, ${formatDistanceToNow(crewAsOf)} ago`
      : CREW_GAP,
    message: "You can still close: no scan is lost.",
  };
}

/** How far the summary's counts can be trusted to cover the whole crew. It never blocks the close. */
export default function CrewNotice({ state }) {
  const status = useSyncStatus();
  const colleagues = state.listings.activeColleagues();
  return (
    <>
      <Notice {...freshnessOf(state, status)} />
      {colleagues.length > 0 && (
        <Notice
          tone="info"
          icon="people"
          title={`${listOfNames(colleagues)} scanned in the last 10 minutes`}
          message="Check that they have finished."
        />
      )}
    </>
  );
}
