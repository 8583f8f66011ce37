import { useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import PillButton from "../../components/PillButton.js";
import Text from "../../components/Text.js";
import { colors, radius, space } from "../../theme/index.js";
import { LONG_LIST } from "./CartonList.js";
import ScanRow from "./ScanRow.js";
import ShortRow from "./ShortRow.js";

// A long list of shorts starts folded, so that it can't hide the overs under it.
const FOLDED_ROWS = 8;

/** The short and the over cartons, scrolling under `children`. */
export default function Discrepancies({ listings, children }) {
  const [unfolded, setUnfolded] = useState(false);
  const [shorts, overs] = [listings.expectedCodes("short"), listings.overCodes()];
  const folds = !unfolded && overs.length > 0 && shorts.length > FOLDED_ROWS;

  const sections = [
    {
      key: "short",
      title: `Short cartons (${shorts.length})`,
      data: folds ? shorts.slice(0, FOLDED_ROWS) : shorts,
      folds,
      rowOf: (code) => <ShortRow code={code} />,
    },
    {
      key: "over",
      title: `Over cartons (${overs.length})`,
      data: overs,
      rowOf: (code) => <ScanRow {...listings.scanOfCarton(code)} pending={false} />,
    },
  ];

  return (
    <SectionList
      {...LONG_LIST}
      sections={sections}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      ListHeaderComponent={<View style={styles.above}>{children}</View>}
      renderItem={({ item, section }) => <View style={styles.sides}>{section.rowOf(item)}</View>}
      renderSectionHeader={({ section }) => (
        <View style={[styles.sides, styles.top]}>
          <Text variant="heading" role="heading" aria-level={2}>
            {section.title}
          </Text>
        </View>
      )}
      renderSectionFooter={({ section }) => (
        <View style={[styles.sides, styles.bottom]}>
          {section.folds && (
            <PillButton
              kind="plain"
              small
              label={`Show all ${shorts.length}`}
              onPress={() => setUnfolded(true)}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  above: { gap: space.sm },
  sides: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
  },
  // It covers the last row's rule.
  bottom: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
    marginTop: -1,
    minHeight: space.lg,
  },
});
