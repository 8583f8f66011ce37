import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import ProgressBar from "../../components/ProgressBar.js";
import Text from "../../components/Text.js";
import { colors, space } from "../../theme/index.js";

const Counter = memo(function Counter({ name, count, color }) {
  return (
    <View accessible role="group" aria-label={`${name} ${count}`} style={styles.counter}>
      <Text
        variant={count > 9999 ? "title" : "count"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.count}
      >
        {count}
      </Text>
      <Text variant="caption" color={colors.secondary} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </View>
  );
});

export default function Counters({ counts }) {
  return (
    <Card style={styles.card}>
      <View style={styles.counters}>
        <Counter name="Expected" count={counts.expectedCount} />
        <Counter name="Scanned" count={counts.scannedCount} color={colors.matched} />
        <Counter name="Short" count={counts.shortCount} color={colors.danger} />
        <Counter name="Over" count={counts.overCount} color={colors.over} />
      </View>
      <ProgressBar
        done={counts.scannedCount}
        total={counts.expectedCount}
        style={styles.progress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: space.xs, paddingVertical: 10 },
  counters: { flexDirection: "row" },
  counter: { alignItems: "center", flex: 1 },
  count: { lineHeight: 32 },
  progress: { marginHorizontal: space.md },
});
