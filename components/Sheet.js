import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect } from "react";
import { BackHandler, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, size, space } from "../theme/index.js";
import Text from "./Text.js";

const SLIDE = { duration: 180 };

// The library's own handle and background announce themselves as sliders.
const Handle = () => <View style={styles.handle} />;
const Background = ({ style }) => <View style={[style, styles.background]} />;

/** A bottom sheet that is open for as long as it is mounted. */
export default function Sheet({ title, lead, onClose, children }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose
        // Room for dragging past the top would leave a browser something to scroll.
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        topInset={insets.top + space.xl}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="always">
          <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
            <View style={styles.heading}>
              {lead}
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    backgroundColor: colors.fieldBorder,
    borderRadius: radius.pill,
    height: 4,
    marginVertical: 10,
    width: 36,
  },
  content: {
    alignSelf: "center",
    gap: space.md,
    maxWidth: size.column,
    paddingHorizontal: 20,
    paddingTop: space.sm,
    width: "100%",
  },
  heading: { alignItems: "center", flexDirection: "row", gap: space.md },
  title: { flex: 1 },
});
