import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space } from "../../theme/index.js";
import PillButton from "../PillButton.js";
import Text from "../Text.js";

export default function LensMessage({ title, message, actions = [] }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.lens}
      contentContainerStyle={styles.content}
    >
      <Text variant="heading" color={colors.onFill} centred>
        {title}
      </Text>
      <Text variant="caption" color={colors.onFill} centred>
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map((action) => (
          <PillButton key={action.label} kind="outline" small {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lens: { backgroundColor: colors.lens, flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    justifyContent: "center",
    marginTop: 6,
  },
});
