import { StyleSheet, View } from "react-native";
import PillButton from "./PillButton.js";

/** A way out on the left and the main action on the right. Each side takes a PillButton's props. */
export default function ButtonPair({ left, right }) {
  return (
    <View style={styles.pair}>
      <PillButton kind="outline" style={styles.half} {...left} />
      {/* Not focusable, so that a gun's Enter can never press it. */}
      <PillButton focusable={false} style={styles.half} {...right} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 10 },
  half: { flex: 1 },
});
