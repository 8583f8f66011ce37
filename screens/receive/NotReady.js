import StateMessage from "../../components/StateMessage.js";
import { useSyncStatus } from "../../hooks/useDock.js";

export default function NotReady({ phase, onRetry }) {
  const { connection, serverProblem } = useSyncStatus();
  const action = { label: "Try again", onPress: onRetry };
  if (phase === "loading") return <StateMessage title="Opening the booking…" />;
  if (phase === "unreadable") {
    return (
      <StateMessage
        tone="danger"
        icon="warning-outline"
        title="Its saved scans can't be read"
        message="Nothing has been erased. If this goes on, restart the phone."
        action={action}
      />
    );
  }
  if (connection !== "offline" && !serverProblem)
    return <StateMessage title="Downloading the carton list…" />;
  return (
    <StateMessage
      tone="warning"
      icon="cloud-offline-outline"
      title="The carton list isn't on this phone yet"
      message="Find a signal for a moment to download it."
      action={action}
    />
  );
}
