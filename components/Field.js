import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement.js";
import { colors, fonts, radius, size, space } from "../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";

/** A text field with its label and error. With `icon`, the label is for screen readers only. */
export default function Field({
  label,
  aside,
  icon,
  trailing,
  error,
  Input = TextInput,
  style,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!icon && (
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          <Text variant="caption" color={colors.secondary}>
            {aside}
          </Text>
        </View>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {icon && <Icon name={icon} color={colors.secondary} />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={1.4}
          placeholderTextColor={colors.secondary}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, !trailing && styles.alone, style]}
          {...input}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={19} color={colors.danger} />
          <Text variant="tag" color={colors.danger} style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { alignItems: "baseline", flexDirection: "row", justifyContent: "space-between" },
  box: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    borderWidth: 1,
    flexDirection: "row",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  wrong: { borderColor: colors.danger },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.body,
    fontSize: 16,
    minHeight: size.control - 2,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    padding: 0,
  },
  alone: { paddingRight: space.md },
  error: { flexDirection: "row", gap: 6, marginTop: 2 },
  errorText: { flex: 1 },
});
