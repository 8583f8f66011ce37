import { useMemo, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Icon from "../../components/Icon.js";
import Text from "../../components/Text.js";
import { useLatest } from "../../hooks/useLatest.js";
import { colors } from "../../theme/index.js";

// Far enough that a glove brushing past undoes nothing.
const REACH = 96;

/** `onUndo` gives a promise. The library's Swipeable would cost each scan several times as much. */
export default function SwipeToUndo({ enabled, onUndo, children }) {
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  const release = useLatest(async ({ translationX }, completed) => {
    if (completed && translationX <= -REACH) await onUndo();
    Animated.timing(offset, { toValue: 0, duration: 120, useNativeDriver: false }).start(() =>
      setSwiping(false),
    );
  });
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(enabled)
        .activeOffsetX(-12)
        .failOffsetY([-12, 12])
        .onStart(() => setSwiping(true))
        .onUpdate(({ translationX }) =>
          offset.setValue(Math.max(-REACH, Math.min(0, translationX))),
        )
        .onEnd(release),
    [enabled, offset, release],
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View>
        {swiping && (
          <View aria-hidden style={styles.action}>
            <Icon name="arrow-undo" size={20} color={colors.onFill} />
            <Text variant="tag" color={colors.onFill}>
              Undo
            </Text>
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: "center",
    backgroundColor: colors.danger,
    bottom: 0,
    justifyContent: "center",
    position: "absolute",
    right: 0,
    top: 0,
    width: REACH,
  },
});
