import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, radius, size, space } from "../theme/index.js";

/** The tinted page. `sheet` is drawn over it, and then takes the keyboard and the screen reader. */
export default function Screen({ sheet, children }) {
  return (
    <View style={styles.page}>
      <View style={styles.corner}>
        <View style={styles.disc} />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!sheet}
        importantForAccessibility={sheet ? "no-hide-descendants" : "auto"}
        style={styles.fill}
      >
        <SafeAreaView style={styles.fill}>
          <View role="main" style={styles.column}>
            {children}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page, flex: 1 },
  fill: { flex: 1 },
  corner: { height: 140, overflow: "hidden", position: "absolute", right: 0, width: 170 },
  disc: {
    backgroundColor: colors.disc,
    borderRadius: radius.pill,
    height: 260,
    top: -120,
    width: 260,
  },
  column: {
    alignSelf: "center",
    flex: 1,
    gap: space.sm,
    maxWidth: size.column,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    width: "100%",
  },
});
