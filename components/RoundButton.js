import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, shadows, size } from "../theme/index.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

const KINDS = {
  raised: { ink: colors.text, look: { backgroundColor: colors.card, ...shadows.raised } },
  lens: { ink: colors.onFill, look: { backgroundColor: colors.scrim } },
  plain: { ink: colors.secondary },
};

export default function RoundButton({ icon, kind = "raised", color, busy, ...rest }) {
  const { ink, look } = KINDS[kind];
  return (
    <Tappable aria-busy={busy} style={[styles.button, look]} {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} color={color ?? ink} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radius.pill,
    height: size.touch,
    justifyContent: "center",
    width: size.touch,
  },
});
