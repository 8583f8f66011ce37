import StateMessage from "../../components/StateMessage.js";

export default function EmptyQueue({ status, search, searching, onRetry }) {
  if (searching) return <StateMessage title="Searching…" />;
  if (search) {
    return (
      <StateMessage
        icon="search"
        title="No booking matches"
        message="Try a reference, an order number or the last four characters of a carton."
      />
    );
  }
  if (status.lastQueueRefresh && !status.storageUnreadable) {
    return (
      <StateMessage
        icon="file-tray-outline"
        title="No bookings waiting at the dock"
        message="New ones appear here as the office adds them."
      />
    );
  }
  if (status.connection === "syncing") return <StateMessage title="Loading the queue…" />;
  return (
    <StateMessage
      tone="warning"
      icon="cloud-offline-outline"
      title="The queue hasn't loaded"
      message="Find a signal once, and it works without one from then on."
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
