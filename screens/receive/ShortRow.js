import { memo } from "react";
import Chip from "../../components/Chip.js";
import CartonRow from "./CartonRow.js";

function ShortRow({ code, tagged }) {
  return (
    <CartonRow tone="danger" icon="remove-circle-outline" code={code}>
      {tagged && <Chip tone="danger" icon="remove" label="Short" />}
    </CartonRow>
  );
}

export default memo(ShortRow);
