import { colors } from "../theme/index.js";
import ButtonPair from "./ButtonPair.js";
import IconTile from "./IconTile.js";
import Sheet from "./Sheet.js";
import Text from "./Text.js";

/** Asks before something that can't be taken back. `confirm` takes a PillButton's props. */
export default function DialogSheet({ icon, title, message, cancelLabel, confirm, onClose }) {
  return (
    <Sheet title={title} lead={<IconTile tone="warning" icon={icon} />} onClose={onClose}>
      <Text color={colors.secondary}>{message}</Text>
      <ButtonPair
        left={{ label: cancelLabel, onPress: onClose }}
        right={{ kind: "danger", ...confirm }}
      />
    </Sheet>
  );
}
