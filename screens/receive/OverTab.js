import { useContext } from "react";
import StateMessage from "../../components/StateMessage.js";
import CartonList from "./CartonList.js";
import { ReceiveContext } from "./ReceiveContext.js";
import ResultBanner from "./ResultBanner.js";
import ScanRow from "./ScanRow.js";

export default function OverTab() {
  const { state, reads } = useContext(ReceiveContext);
  const { listings } = state;
  return (
    <>
      <CartonList
        codes={listings.overCodes()}
        renderCode={(code) => (
          <ScanRow
            {...listings.scanOfCarton(code)}

            homeRef={listings.homeOf(code)?.reference}
            onUndo={reads.undo}
            onMove={reads.move}
          />
        )}
        empty={
          <StateMessage
            tone="good"
            icon="checkmark-done"
            title="No surplus cartons"
            message="Any that aren't on this booking's list appear here."
          />
        }
      />
      <ResultBanner reads={reads} />
    </>
  );
}
