import { useContext, useMemo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Viewfinder from "../../components/viewfinder/Viewfinder.js";
import { useLatest } from "../../hooks/useLatest.js";
import { radius } from "../../theme/index.js";
import { symbologiesFor } from "../../utils/barcodes.js";
import { ReceiveContext } from "./ReceiveContext.js";
import RecentScans from "./RecentScans.js";
import ResultBanner from "./ResultBanner.js";

export default function ScanTab() {
  const { state, reads, covered } = useContext(ReceiveContext);
  const { height } = useWindowDimensions();
  const symbologies = useMemo(() => symbologiesFor([...state.expected]), [state.expected]);
  const onRead = useLatest((read) => reads.fromCamera(read, { paused: covered }));

  return (
    <>
      {state.booking.status === "open" ? (
        <View style={styles.lens}>
          <View style={[styles.picture, { height: height / 4 }]}>
            <Viewfinder symbologies={symbologies} onRead={onRead} />
          </View>
          <ResultBanner attached reads={reads} />
        </View>
      ) : (
        <ResultBanner reads={reads} />
      )}
      <RecentScans state={state} reads={reads} />
    </>
  );
}

const styles = StyleSheet.create({
  lens: { borderRadius: radius.card, flexShrink: 1, overflow: "hidden" },
  picture: { flexShrink: 1 },
});
