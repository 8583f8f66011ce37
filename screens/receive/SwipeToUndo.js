import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Icon from "../../components/Icon.js";
import Text from "../../components/Text.js";
import { colors } from "../../theme/index.js";

const WIDTH = 96;

export default function SwipeToUndo({ enabled, onUndo, children }) {
  const row = useRef(null);
  const [touched, setTouched] = useState(false);
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      overshootRight={false}
      // Most of the way, so that a glove brushing past undoes nothing.
      rightThreshold={WIDTH * 0.8}
      onSwipeableOpenStartDrag={() => setTouched(true)}
      // If the undo can't be saved, the row is still here and slides back.
      onSwipeableWillOpen={() => onUndo().then(() => row.current?.close())}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, touched && styles.shown]}>
          {touched && (
            <>
              <Icon name="arrow-undo" size={20} color={colors.onFill} />
              <Text variant="tag" color={colors.onFill}>
                Undo
              </Text>
            </>
          )}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: "center", justifyContent: "center", width: WIDTH },
  shown: { backgroundColor: colors.danger },
});
