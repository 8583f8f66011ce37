import { memo, useDeferredValue } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Text from "../../components/Text.js";
import { colors, space } from "../../theme/index.js";
import ScanRow from "./ScanRow.js";
import SwipeToUndo from "./SwipeToUndo.js";

const RecentRow = memo(function RecentRow({ onUndo, ...scan }) {
  return (
    <SwipeToUndo enabled={scan.canUndo} onUndo={() => onUndo(scan.id, scan.code)}>
      <ScanRow {...scan} onUndo={onUndo} />
    </SwipeToUndo>
  );
});

const RecentRows = memo(function RecentRows({ state, onUndo }) {
  const scans = state.listings.recentScans();
  if (scans.length > 0)
    return scans.map((scan) => <RecentRow key={scan.id} {...scan} onUndo={onUndo} />);
  return (
    <Text color={colors.secondary} centred style={styles.empty}>
      {state.booking.status === "open"
        ? "Your last 20 scans appear here."
        : "You scanned nothing on this phone."}
    </Text>
  );
});

export default function RecentScans({ state, reads }) {
  // The banner and the counters are drawn first; the list follows when there is time.
  const settled = useDeferredValue(state);
  return (
    <Card flush style={styles.card}>
      <ScrollView
        role="group"
        aria-label="Recent"
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.rows}
      >
        <RecentRows state={settled} onUndo={reads.undo} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 58 },
  rows: { flexGrow: 1 },
  empty: { marginVertical: "auto", padding: space.md },
});
