import Notice from "../../components/Notice.js";
import { useSyncStatus } from "../../hooks/useDock.js";

export const CREW_GAP = "This phone lacks some of the crew's scans";

/** For counters that are known to be behind. With a signal they catch up too quickly to mention. */
export default function CrewGapNotice() {
  const { connection } = useSyncStatus();
  return connection === "offline" && <Notice tone="warning" icon="people" title={CREW_GAP} />;
}
