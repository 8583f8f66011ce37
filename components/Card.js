import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../theme/index.js";

/** `flush` leaves the padding to the rows inside. */
export default function Card({ flush, style, ...rest }) {
  return <View style={[styles.card, flush ? styles.flush : styles.padded, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  padded: { padding: space.lg },
  flush: { overflow: "hidden" },
});
