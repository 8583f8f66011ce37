import { StyleSheet, View } from "react-native";
import { colors, size, space } from "../theme/index.js";
import RoundButton from "./RoundButton.js";
import Text from "./Text.js";

export default function Header({ title, subtitle, onBack, left, right }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack ? <RoundButton icon="arrow-back" label="Back" onPress={onBack} /> : left}
      </View>
      <View style={styles.titles}>
        <Text
          variant={title.length > 16 ? "label" : "title"}
          role="heading"
          centred
          numberOfLines={2}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        <Text variant="caption" color={colors.secondary} centred numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: space.sm },
  side: { width: size.touch },
  titles: { flex: 1 },
});
