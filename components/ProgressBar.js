import { StyleSheet, View } from "react-native";
import { colors, radius } from "../theme/index.js";

/** Always beside the same counts in words. */
export default function ProgressBar({ done, total, style }) {
  const width = `${total > 0 ? Math.min(100, (100 * done) / total) : 0}%`;
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.done, done >= total && styles.complete, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.track,
    borderRadius: radius.pill,
    height: 6,
    overflow: "hidden",
  },
  done: { backgroundColor: colors.primary, height: "100%" },
  complete: { backgroundColor: colors.matched },
});
