import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import Chip from "../../components/Chip.js";
import Icon from "../../components/Icon.js";
import ProgressBar from "../../components/ProgressBar.js";
import Tappable from "../../components/Tappable.js";
import Text from "../../components/Text.js";
import { colors, space } from "../../theme/index.js";
import { formatDay, plural } from "../../utils/format.js";

const REVIEWED = { tone: "good", icon: "checkmark-circle", label: "Reviewed" };
const NOT_REVIEWED = { tone: "neutral", icon: "time-outline", label: "Not reviewed" };

const tagsOf = ({ status, closePending, rejectedCount, duplicateCount }) =>
  [
    closePending && { tone: "primary", icon: "lock-closed", label: "Closed – pending sync" },
    status === "closed" &&
      !closePending && { tone: "neutral", icon: "lock-closed", label: "Closed" },
    status === "gone" && { tone: "neutral", icon: "exit-outline", label: "No longer at the dock" },
    rejectedCount > 0 && {
      tone: "danger",
      icon: "alert-circle",
      label: `${rejectedCount} rejected`,
    },
    duplicateCount > 0 && {
      tone: "info",
      icon: "people",
      label: `${duplicateCount} scanned twice`,
    },
  ].filter(Boolean);

function Detail({ icon, text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={17} color={colors.secondary} />
      <Text color={colors.secondary} style={styles.grows}>
        {text}
      </Text>
    </View>
  );
}

function BookingCard({ booking, onOpen }) {
  const { reference, scannedCount, expectedCount } = booking;
  const review = booking.reviewed ? REVIEWED : NOT_REVIEWED;
  const tags = tagsOf(booking);
  const order = `Order ${booking.orderNumber}`;
  const departure = `Departs ${formatDay(booking.etd)}`;
  const progress = `${scannedCount} of ${plural(expectedCount, "carton")}`;
  const name = [
    reference,
    review.label,
    order,
    departure,
    progress,
    ...tags.map(({ label }) => label),
  ];

  return (
    <Tappable label={name.join(", ")} onPress={() => onOpen(booking.id)}>
      <Card style={styles.card}>
        <View style={[styles.line, styles.top]}>
          <Text variant="heading" style={styles.reference}>
            {reference}
          </Text>
          <Chip {...review} />
        </View>
        <Detail icon="document-text-outline" text={order} />
        <Detail icon="boat-outline" text={departure} />
        <View style={styles.line}>
          <ProgressBar done={scannedCount} total={expectedCount} style={styles.grows} />
          <Text variant="caption" color={colors.secondary}>
            {progress}
          </Text>
        </View>
        {tags.length > 0 && (
          <View style={[styles.line, styles.tags]}>
            {tags.map((tag) => (
              <Chip key={tag.icon} {...tag} />
            ))}
          </View>
        )}
      </Card>
    </Tappable>
  );
}

export default memo(BookingCard);

const styles = StyleSheet.create({
  card: { gap: 5 },
  line: { alignItems: "center", flexDirection: "row", gap: space.sm },
  top: { flexWrap: "wrap", justifyContent: "space-between" },
  reference: { flexShrink: 1 },
  grows: { flex: 1 },
  tags: { flexWrap: "wrap", marginTop: 2 },
});
