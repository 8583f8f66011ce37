import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../theme/index.js";
import IconTile from "./IconTile.js";
import PillButton from "./PillButton.js";
import Text from "./Text.js";

/** An empty, failed or (without an icon) loading state. `action` takes a PillButton's props. */
export default function StateMessage({ tone, icon, title, message, action }) {
  return (
    <View style={styles.state}>
      {icon ? (
        <IconTile tone={tone} icon={icon} />
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
      )}
      <Text variant="heading" centred style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color={colors.secondary} centred>
          {message}
        </Text>
      )}
      {action && <PillButton kind="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    flexGrow: 1,
    gap: space.xs,
    justifyContent: "center",
    padding: space.lg,
  },
  title: { marginTop: space.sm },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
