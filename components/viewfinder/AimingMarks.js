import { StyleSheet, View } from "react-native";
import { colors } from "../../theme/index.js";
import Text from "../Text.js";

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
].map((place, turns) => ({ ...place, transform: [{ rotate: `${turns * 90}deg` }] }));

export default function AimingMarks() {
  return (
    <View style={styles.marks}>
      {CORNERS.map((corner, at) => (
        <View key={at} style={[styles.corner, corner]} />
      ))}
      <View style={styles.line} />
      <Text
        variant="caption"
        color={colors.onFill}
        centred
        maxFontSizeMultiplier={1}
        style={styles.hint}
      >
        Blurred? Move back a little
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    bottom: "16%",
    justifyContent: "center",
    left: 64,
    pointerEvents: "none",
    position: "absolute",
    right: 64,
    top: "16%",
  },
  corner: {
    borderColor: colors.onFill,
    borderLeftWidth: 3,
    borderTopLeftRadius: 12,
    borderTopWidth: 3,
    height: 26,
    position: "absolute",
    width: 26,
  },
  hint: {
    left: -48,
    position: "absolute",
    right: -48,
    textShadowColor: colors.text,
    textShadowRadius: 3,
    top: "100%",
  },
  line: { backgroundColor: colors.aim, height: 2, marginHorizontal: -24 },
});
