import Icon from "../../components/Icon.js";
import Notice from "../../components/Notice.js";
import Tappable from "../../components/Tappable.js";
import { colors } from "../../theme/index.js";
import { plural } from "../../utils/format.js";

export default function RejectionsNotice({
  booking: { rejectedCount, duplicateCount },
  listings,
  onPress,
}) {
  if (rejectedCount + duplicateCount === 0) return null;
  const look =
    rejectedCount > 0
      ? { tone: "danger", icon: "alert-circle", title: `${plural(rejectedCount, "item")} rejected` }
      : {
          tone: "info",
          icon: "people",
          title: `${plural(duplicateCount, "carton")} scanned twice, counted once`,
        };
  const reason = listings.mainRejectionReason();
  return (
    <Tappable label={`Review: ${look.title}. ${reason}`} onPress={onPress}>
      <Notice
        {...look}
        message={reason}
        lines={2}
        trailing={<Icon name="chevron-forward" color={colors.secondary} />}
      />
    </Tappable>
  );
}
