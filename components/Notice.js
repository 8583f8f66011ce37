import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement.js";
import { radius, space, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";

export default function Notice({ tone, icon, title, message, lines, trailing }) {
  const { ink, tint } = tones[tone];
  useAnnouncement(title);
  return (
    <View role="status" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text variant="tag" color={ink}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" numberOfLines={lines}>
            {message}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "center",
    borderRadius: radius.field,
    flexDirection: "row",
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
