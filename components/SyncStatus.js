import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "../hooks/useDock.js";
import { space } from "../theme/index.js";
import { plural } from "../utils/format.js";
import Chip from "./Chip.js";
import Notice from "./Notice.js";

const CONNECTIONS = {
  online: { tone: "good", icon: "cloud-done-outline", label: "Online" },
  offline: { tone: "warning", icon: "cloud-offline-outline", label: "Offline" },
  syncing: { tone: "info", icon: "sync", label: "Syncing" },
};

function problemOf({ storageUnreadable, storageFull, serverProblem }) {
  if (storageUnreadable)
    return {
      title: "Some saved data can't be read",
      message: "Refresh, or restart the app. Nothing has been erased.",
    };
  if (storageFull)
    return { title: "This phone can't save", message: "Free some storage before you scan on." };
  return serverProblem && { title: "Not synced yet", message: serverProblem };
}

function SyncStatus() {
  const status = useSyncStatus();
  const { connection, pendingScanCount, pendingItemCount } = status;
  const onlyOtherItems = pendingScanCount === 0 && pendingItemCount > 0;
  const waiting = onlyOtherItems
    ? plural(pendingItemCount, "item")
    : plural(pendingScanCount, "scan");
  const problem = problemOf(status);
  return (
    <>
      <View style={styles.chips}>
        <Chip {...CONNECTIONS[connection]} />
        <Chip
          tone={pendingItemCount > 0 ? "primary" : "neutral"}
          icon="cloud-upload-outline"
          label={`${waiting} waiting`}
        />
      </View>
      {problem && <Notice tone="danger" icon="warning" {...problem} />}
    </>
  );
}

export default memo(SyncStatus);

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, justifyContent: "center" },
});
