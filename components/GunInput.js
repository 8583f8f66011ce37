import { StyleSheet, TextInput } from "react-native";
import { useGunField } from "../hooks/useGun.js";

/**
 * Guns and ring scanners type like a keyboard, and only a focused field hears them. This unseen one
 * holds the focus whenever no other field does, which also keeps their Enter away from buttons.
 */
export default function GunInput() {
  const field = useGunField();
  return (
    <TextInput
      aria-label="Barcode gun"
      accessibilityElementsHidden
      importantForAccessibility="no"
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      inputMode="none"
      submitBehavior="submit"
      blurOnSubmit={false}
      style={styles.unseen}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, padding: 0, position: "absolute", top: 0, width: 1 },
});
