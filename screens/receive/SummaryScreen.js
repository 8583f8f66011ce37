import { LIMITS } from "@tallybay/rules";
import { useState } from "react";
import { StyleSheet } from "react-native";
import ButtonPair from "../../components/ButtonPair.js";
import DialogSheet from "../../components/DialogSheet.js";
import Field from "../../components/Field.js";
import Header from "../../components/Header.js";
import Screen from "../../components/Screen.js";
import { useNoteDraft } from "../../hooks/useNoteDraft.js";
import { useReads } from "../../hooks/useReads.js";
import { useReceiving } from "../../hooks/useReceiving.js";
import { space } from "../../theme/index.js";
import { plural } from "../../utils/format.js";
import Counters from "./Counters.js";
import CrewNotice from "./CrewNotice.js";
import Discrepancies from "./Discrepancies.js";
import NotReady from "./NotReady.js";
import ReadOnlyNotice from "./ReadOnlyNotice.js";
import ResultBanner from "./ResultBanner.js";

export default function SummaryScreen({ navigation, route }) {
  const { receiving, state } = useReceiving(route.params.bookingId);
  const reads = useReads(receiving);
  const note = useNoteDraft(route.params.bookingId, reads.fromGun);
  const [step, setStep] = useState("review");
  const { phase, booking, counts, listings } = state;
  const closedByOthers = booking.status !== "open" && step !== "closing";

  async function close() {
    setStep("closing");
    const closed = await receiving
      .close(note.text)
      .catch(() => reads.present({ kind: "notSaved" }));
    if (!closed) return setStep("review");
    note.discard();
    return navigation.popToTop();
  }

  const warning = step === "warning" && (
    <DialogSheet
      icon="warning-outline"
      title="No cartons scanned"
      message={`Closing now records ${plural(counts.shortCount, "carton")} as short.`}
      cancelLabel="Keep it open"
      confirm={{ label: "Close anyway", onPress: close }}
      onClose={() => setStep("review")}
    />
  );

  return (
    <Screen sheet={warning}>
      <Header
        title="Close summary"
        subtitle={`${booking.reference} · Order ${booking.orderNumber}`}
        onBack={navigation.goBack}
      />
      {phase === "ready" ? (
        <>
          <Discrepancies listings={listings}>
            <Counters counts={counts} />
            {closedByOthers ? <ReadOnlyNotice booking={booking} /> : <CrewNotice state={state} />}
          </Discrepancies>
          <ResultBanner reads={reads} />
          <Field
            label="Note (optional)"
            aside={`${Array.from(note.text).length}/${LIMITS.noteLength}`}
            multiline
            autoCapitalize="sentences"
            autoCorrect
            style={styles.note}
            {...note.props}
          />
          <ButtonPair
            left={{ label: "Cancel", onPress: navigation.goBack }}
            right={{
              label: "Confirm close",
              busy: step === "closing",
              disabled: closedByOthers,
              onPress:
                counts.scannedCount + counts.overCount === 0 ? () => setStep("warning") : close,
            }}
          />
        </>
      ) : (
        <NotReady phase={phase} onRetry={receiving.retry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { fontSize: 15, height: 68, paddingVertical: space.md, textAlignVertical: "top" },
});
