import { useEffect, useState } from "react";
import ButtonPair from "../../components/ButtonPair.js";
import Header from "../../components/Header.js";
import RoundButton from "../../components/RoundButton.js";
import Screen from "../../components/Screen.js";
import SyncStatus from "../../components/SyncStatus.js";
import { useReads } from "../../hooks/useReads.js";
import { useReceiving } from "../../hooks/useReceiving.js";
import { useScreenAwake } from "../../hooks/useScreenAwake.js";
import { colors } from "../../theme/index.js";
import Counters from "./Counters.js";
import CrewGapNotice from "./CrewGapNotice.js";
import ManualEntrySheet from "./ManualEntrySheet.js";
import NotReady from "./NotReady.js";
import ReadOnlyNotice from "./ReadOnlyNotice.js";
import { ReceiveContext } from "./ReceiveContext.js";
import ReceiveTabs from "./ReceiveTabs.js";
import RejectionsNotice from "./RejectionsNotice.js";
import RejectionsSheet from "./RejectionsSheet.js";
import ResultBanner from "./ResultBanner.js";
import ScannerSheet from "./ScannerSheet.js";

export default function ReceiveScreen({ navigation, route }) {
  const { bookingId, byScan } = route.params;
  const { receiving, state } = useReceiving(bookingId);
  const reads = useReads(receiving);
  const [sheet, setSheet] = useState(null);
  const { phase, booking, counts, listings } = state;
  const isOpen = booking.status === "open";
  useScreenAwake(isOpen);

  useEffect(() => {
    // In silence: any tone would be taken to mean that the carton is counted.
    if (byScan) reads.present({ kind: "opened" }, { silent: true });
  }, [byScan, reads]);

  const closeSheet = () => setSheet(null);
  const sheets = {
    manual: isOpen && (
      <ManualEntrySheet
        receiving={receiving}
        listings={listings}
        reads={reads}
        onClose={closeSheet}
      />
    ),
    rejections: <RejectionsSheet listings={listings} reads={reads} onClose={closeSheet} />,
    scanner: <ScannerSheet onClose={closeSheet} />,
  };

  return (
    <Screen sheet={sheets[sheet]}>
      <Header
        title={booking.reference}
        subtitle={`Order ${booking.orderNumber}`}
        onBack={navigation.goBack}
        right={
          <RoundButton
            icon="ellipsis-horizontal"
            label="Options"
            color={colors.primary}
            onPress={() => setSheet("scanner")}
          />
        }
      />
      <SyncStatus />
      {listings && (
        <RejectionsNotice
          booking={booking}
          listings={listings}
          onPress={() => setSheet("rejections")}
        />
      )}
      {phase === "ready" ? (
        <ReceiveContext value={{ state, reads, covered: Boolean(sheets[sheet]) }}>
          {!state.crewAsOf && <CrewGapNotice />}
          <Counters counts={counts} />
          <ReceiveTabs />
          {isOpen ? (
            <ButtonPair
              left={{ label: "Type code", icon: "keypad", onPress: () => setSheet("manual") }}
              right={{
                label: "Close receive",
                onPress: () => navigation.navigate("Summary", { bookingId }),
              }}
            />
          ) : (
            <ReadOnlyNotice booking={booking} />
          )}
        </ReceiveContext>
      ) : (
        <>
          <NotReady phase={phase} onRetry={receiving.retry} />
          <ResultBanner reads={reads} />
        </>
      )}
    </Screen>
  );
}
