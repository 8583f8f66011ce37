import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import StateMessage from "../../components/StateMessage.js";
import Tappable from "../../components/Tappable.js";
import Text from "../../components/Text.js";
import { colors, radius, size, space } from "../../theme/index.js";
import CartonList from "./CartonList.js";
import { ReceiveContext } from "./ReceiveContext.js";
import ResultBanner from "./ResultBanner.js";
import ScanRow from "./ScanRow.js";
import ShortRow from "./ShortRow.js";

const FILTERS = {
  all: {
    name: "All",
    count: "expectedCount",
    empty: { icon: "cube-outline", title: "This booking lists no cartons" },
  },
  short: {
    name: "Short",
    count: "shortCount",
    empty: { tone: "good", icon: "checkmark-done", title: "Nothing is short" },
  },
  scanned: {
    name: "Scanned",
    count: "scannedCount",
    empty: { icon: "barcode-outline", title: "Nothing is scanned yet" },
  },
};

export default function ExpectedTab({ navigation, route }) {
  const { state, reads } = useContext(ReceiveContext);
  const { counts, listings } = state;
  const { filter } = route.params;

  function renderCode(code) {
    const scan = listings.scanOfCarton(code);
    return scan ? <ScanRow {...scan} onUndo={reads.undo} /> : <ShortRow tagged code={code} />;
  }

  return (
    <>
      <View style={styles.filters}>
        {Object.entries(FILTERS).map(([key, { name, count }]) => (
          <Tappable
            key={key}
            label={`${name}: ${counts[count]}${key === filter ? ", shown" : ""}`}
            onPress={() => navigation.setParams({ filter: key })}
            style={[styles.filter, key === filter && styles.chosen]}
          >
            <Text
              variant="tag"
              color={key === filter ? colors.onFill : colors.text}
              centred
              maxFontSizeMultiplier={1.3}
            >
              {`${name} ${counts[count]}`}
            </Text>
          </Tappable>
        ))}
      </View>
      <CartonList
        key={filter}
        codes={listings.expectedCodes(filter)}
        renderCode={renderCode}
        empty={<StateMessage {...FILTERS[filter].empty} />}
      />
      <ResultBanner reads={reads} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: "row", gap: 6 },
  filter: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minHeight: size.touch,
    paddingHorizontal: space.sm,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});
