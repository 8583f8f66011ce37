import { memo } from "react";
import { StyleSheet, View } from "react-native";
import CartonCode from "../../components/CartonCode.js";
import Icon from "../../components/Icon.js";
import PillButton from "../../components/PillButton.js";
import RoundButton from "../../components/RoundButton.js";
import Text from "../../components/Text.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useView } from "../../hooks/useView.js";
import { radius, space, tones } from "../../theme/index.js";
import { wordsOfResult } from "./results.js";

const READY = { kind: "ready" };

function Banner({ result, reads, attached }) {
  const { tone, icon, title, aside, detail } = wordsOfResult(result);
  const { fill, onFill } = tones[tone];
  const doubtful = result.kind === "doubtful";
  const isNews = result.kind !== "ready";
  useAnnouncement(isNews && [title, aside, detail].filter(Boolean).join(". "), result);

  return (
    <View
      role={isNews ? "alert" : undefined}
      style={[styles.banner, !attached && styles.alone, { backgroundColor: fill }]}
    >
      <View style={styles.line}>
        {icon && <Icon name={icon} size={28} color={onFill} />}
        <View style={styles.words}>
          <View style={styles.titles}>
            <Text
              variant={title.length > 28 ? "label" : "heading"}
              color={onFill}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {Boolean(aside) && (
              <Text variant="caption" color={onFill} style={styles.title}>
                {aside}
              </Text>
            )}
          </View>
          {Boolean(detail) && (
            <Text variant="caption" color={onFill}>
              {detail}
            </Text>
          )}
          {Boolean(result.code) && <CartonCode code={result.code} color={onFill} />}
        </View>
        {(doubtful || result.kind === "notSaved") && (
          <RoundButton
            kind="plain"
            icon="close"
            color={onFill}
            label="Dismiss"
            onPress={reads.dismiss}
          />
        )}
      </View>
      {doubtful && (
        <PillButton
          kind="outline"
          small
          label="Count as over"
          focusable={false}
          onPress={() => reads.countAsOver(result)}
        />
      )}
    </View>
  );
}

/** The latest result. One that is `attached` to the viewfinder keeps its place while there is none. */
function ResultBanner({ reads, attached }) {
  const result = useView(reads.result) ?? (attached && READY);
  return result ? <Banner result={result} reads={reads} attached={attached} /> : null;
}

export default memo(ResultBanner);

const styles = StyleSheet.create({
  banner: {
    gap: 6,
    justifyContent: "center",
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  alone: { borderRadius: radius.card },
  line: { alignItems: "center", flexDirection: "row", gap: 10 },
  words: { flex: 1 },
  titles: { alignItems: "baseline", columnGap: space.sm, flexDirection: "row", flexWrap: "wrap" },
  title: { flexShrink: 1 },
});
