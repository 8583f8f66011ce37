import { StyleSheet, View } from "react-native";
import Chip from "../../components/Chip.js";
import Icon from "../../components/Icon.js";
import PillButton from "../../components/PillButton.js";
import Sheet from "../../components/Sheet.js";
import Tappable from "../../components/Tappable.js";
import Text from "../../components/Text.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { colors, size, space } from "../../theme/index.js";

const CHOICES = [
  { key: "sound", icon: "volume-high-outline", name: "Sound", detail: "A tone for each result" },
  {
    key: "cameraOn",
    icon: "camera-outline",
    name: "Camera",
    detail: "With a gun, off saves battery",
  },
  {
    key: "twoD",
    icon: "qr-code-outline",
    name: "2D codes",
    detail: "Also read QR and Data Matrix",
  },
];

const ON = { tone: "good", icon: "checkmark-circle", label: "On" };
const OFF = { tone: "neutral", icon: "ellipse-outline", label: "Off" };

export default function ScannerSheet({ onClose }) {
  const [preferences, setPreferences] = usePreferences();
  return (
    <Sheet title="Scanning on this phone" onClose={onClose}>
      {CHOICES.map(({ key, icon, name, detail }) => (
        <Tappable
          key={key}
          role="switch"
          label={name}
          aria-checked={preferences[key]}
          onPress={() => setPreferences({ [key]: !preferences[key] })}
          style={styles.choice}
        >
          <Icon name={icon} size={24} color={colors.primary} />
          <View style={styles.words}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color={colors.secondary}>
              {detail}
            </Text>
          </View>
          <Chip {...(preferences[key] ? ON : OFF)} />
        </Tappable>
      ))}
      <PillButton label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: "center", flexDirection: "row", gap: space.md, minHeight: size.control },
  words: { flex: 1 },
});
