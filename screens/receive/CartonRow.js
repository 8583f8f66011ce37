import { StyleSheet, View } from "react-native";
import CartonCode from "../../components/CartonCode.js";
import Icon from "../../components/Icon.js";
import Text from "../../components/Text.js";
import { colors, size, space, tones } from "../../theme/index.js";

/** One carton in a list. `children` go at its end, and `below` under its words. */
export default function CartonRow({ tone, icon, code, detail, below, children }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={tones[tone].ink} />
      <View style={styles.words}>
        <View accessible>
          <CartonCode code={code} />
          {Boolean(detail) && (
            <Text variant="caption" color={colors.secondary}>
              {detail}
            </Text>
          )}
        </View>
        {below}
      </View>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderBottomColor: colors.track,
    borderBottomWidth: 1,
    flexDirection: "row",
    gap: space.sm,
    minHeight: size.control,
    paddingLeft: 14,
    paddingRight: space.sm,
  },
  words: { flex: 1, gap: 6, paddingVertical: 7 },
  end: { alignItems: "center", flexDirection: "row" },
});
