import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, shadows, size, space } from "../theme/index.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";
import Text from "./Text.js";

const KINDS = {
  primary: { ink: colors.onFill, look: { backgroundColor: colors.primary, ...shadows.primary } },
  danger: { ink: colors.onFill, look: { backgroundColor: colors.danger } },
  outline: {
    ink: colors.primary,
    look: { backgroundColor: colors.card, borderColor: colors.primary, borderWidth: 1.5 },
  },
  plain: { ink: colors.primary },
};

export default function PillButton({
  label,
  icon,
  kind = "primary",
  small,
  busy,
  disabled,
  style,
  ...rest
}) {
  const { ink, look } = KINDS[kind];
  return (
    <Tappable
      // Its words name it, unless an icon's glyph would be read out with them.
      label={icon && label}
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, look, small && styles.small, disabled && styles.disabled, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text variant={small ? "tag" : "button"} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radius.pill,
    flexDirection: "row",
    gap: space.sm,
    justifyContent: "center",
    minHeight: size.control,
    paddingHorizontal: 14,
  },
  small: { minHeight: size.touch },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
