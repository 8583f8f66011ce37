import { useState } from "react";
import ButtonPair from "../../components/ButtonPair.js";
import Card from "../../components/Card.js";
import PillButton from "../../components/PillButton.js";
import RoundButton from "../../components/RoundButton.js";
import Sheet from "../../components/Sheet.js";
import CartonRow from "./CartonRow.js";

const ROWS_AT_A_TIME = 25;

function consequenceOf({ kind, error, kept, late, lapsed, countsNow }) {
  if (kind === "undo") return "Tell the office if it is wrong.";
  if (kind === "receive")
    return kept
      ? "The office has your counts and note anyway."
      : "Close it again, or tell the office.";
  if (countsNow) return "Your scan counts now after all.";
  if (lapsed) return "That scan was undone since: scan it again if it belongs here.";
  if (late) return "The office has it anyway, as a late scan.";
  return error === "duplicate" ? "There is nothing to do." : "It is not counted: tell the office.";
}

export default function RejectionsSheet({ listings, reads, onClose }) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const rejections = listings.rejections();
  const acknowledge = () => reads.acknowledge(rejections.map(({ id }) => id)).then(onClose);

  return (
    <Sheet title="What the server said" onClose={onClose}>
      <ButtonPair
        left={{ label: "Later", onPress: onClose }}
        right={{ label: "Acknowledge", onPress: acknowledge }}
      />
      <Card flush>
        {rejections.slice(0, shown).map((rejection) => {
          const { id, kind, code, error, reason, canUndo } = rejection;
          const look =
            error === "duplicate"
              ? { tone: "info", icon: "people" }
              : { tone: "danger", icon: "alert-circle" };
          return (
            <CartonRow
              key={id}
              {...look}
              code={code ?? "Your close"}
              detail={`${kind === "undo" ? "Undo rejected: " : ""}${reason} ${consequenceOf(rejection)}`}
            >
              {canUndo && (
                <RoundButton
                  kind="plain"
                  icon="arrow-undo-outline"
                  label={`Undo ${code}`}
                  onPress={() => reads.undo(id, code)}
                />
              )}
            </CartonRow>
          );
        })}
      </Card>
      {rejections.length > shown && (
        <PillButton
          kind="plain"
          label={`Show more (${rejections.length - shown})`}
          onPress={() => setShown(shown * 4)}
        />
      )}
    </Sheet>
  );
}
