import { StyleSheet, View } from "react-native";
import { radius, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";

export default function Chip({ tone, icon, label }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      <Icon name={icon} size={16} color={ink} />
      <Text variant="tag" color={ink} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    borderRadius: radius.pill,
    flexDirection: "row",
    gap: 6,
    minHeight: 30,
    paddingHorizontal: 11,
  },
});
