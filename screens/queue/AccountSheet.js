import Constants from "expo-constants";
import { useState } from "react";
import { View } from "react-native";
import ButtonPair from "../../components/ButtonPair.js";
import DialogSheet from "../../components/DialogSheet.js";
import IconTile from "../../components/IconTile.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { useDock, useSyncStatus } from "../../hooks/useDock.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { colors } from "../../theme/index.js";
import { plural } from "../../utils/format.js";

export default function AccountSheet({ onClose }) {
  const { user } = useDock();
  const { apiUrl } = useServices();
  const { signOut } = useSession();
  const { pendingItemCount } = useSyncStatus();
  const [step, setStep] = useState("menu");

  const leave = () => signOut().catch(() => setStep("failed"));

  if (step === "warning" && pendingItemCount > 0) {
    return (
      <DialogSheet
        icon="cloud-offline-outline"
        title={`${plural(pendingItemCount, "item")} not synced`}
        message="Unsent work stays on this phone, and reaches the office only after you sign in here again."
        cancelLabel="Cancel"
        confirm={{ label: "Sign out", onPress: leave }}
        onClose={onClose}
      />
    );
  }

  const facts = {
    "Signed in as": user.email,
    Server: apiUrl,
    Version: `Tallybay ${Constants.expoConfig?.version}`,
  };
  return (
    <Sheet title={user.displayName} lead={<IconTile icon="person-outline" />} onClose={onClose}>
      {Object.entries(facts).map(([name, value]) => (
        <View key={name} accessible>
          <Text variant="caption" color={colors.secondary}>
            {name}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
      {step === "failed" && (
        <Notice
          tone="danger"
          icon="warning"
          title="You are still signed in"
          message="The phone couldn't save that. Try again."
        />
      )}
      <ButtonPair
        left={{ label: "Done", onPress: onClose }}
        right={{
          label: "Sign out",
          icon: "log-out-outline",
          onPress: pendingItemCount > 0 ? () => setStep("warning") : leave,
        }}
      />
    </Sheet>
  );
}
