import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../components/Icon.js";
import PillButton from "../../components/PillButton.js";
import RoundButton from "../../components/RoundButton.js";
import { colors } from "../../theme/index.js";
import { formatMoment } from "../../utils/format.js";
import CartonRow from "./CartonRow.js";
import { wordsOfResult } from "./results.js";

function lookOf({ result, otherBookingRef, scannedBy, scannedAt, refusal, late }) {
  if (refusal?.error === "duplicate")
    return { tone: "info", icon: "people", detail: refusal.reason };
  if (refusal) {
    const kept = late ? " The office has it as a late scan." : "";
    return { tone: "danger", icon: "alert-circle", detail: `Rejected: ${refusal.reason}${kept}` };
  }
  const { tone, icon, title } = wordsOfResult({ kind: result, otherBookingRef });
  return {
    tone,
    icon,
    detail: [title, scannedBy, formatMoment(scannedAt)].filter(Boolean).join(" · "),
  };
}

/** A scan, with an undo button if `onUndo` is given and a move button if it has a `homeRef`. */
function ScanRow({ id, code, pending, canUndo, homeRef, onUndo, onMove, ...scan }) {
  return (
    <CartonRow
      code={code}
      {...lookOf(scan)}
      below={
        canUndo &&
        homeRef && (
          <PillButton
            kind="outline"
            small
            icon="arrow-redo"
            label={`Move to ${homeRef}`}
            style={styles.move}
            onPress={() => onMove(id)}
          />
        )
      }
    >
      {pending && (
        <View accessible role="img" aria-label="Not sent yet">
          <Icon name="cloud-upload-outline" size={19} color={colors.secondary} />
        </View>
      )}
      {canUndo && onUndo && (
        <RoundButton
          kind="plain"
          icon="arrow-undo-outline"
          label={`Undo ${code}`}
          onPress={() => onUndo(id, code)}
        />
      )}
    </CartonRow>
  );
}

export default memo(ScanRow);

const styles = StyleSheet.create({ move: { alignSelf: "flex-start", maxWidth: "100%" } });
