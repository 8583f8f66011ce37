import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { resemblanceOf } from "@tallybay/rules";
import { useState } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import ButtonPair from "../../components/ButtonPair.js";
import Field from "../../components/Field.js";
import PillButton from "../../components/PillButton.js";
import RoundButton from "../../components/RoundButton.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { useSharedField } from "../../hooks/useGun.js";
import { useSignal } from "../../hooks/usePreferences.js";
import { colors } from "../../theme/index.js";
import Suggestions from "./Suggestions.js";

// The sheet's own input lifts it above the keyboard, and throws in a browser.
const Input = Platform.OS === "web" ? TextInput : BottomSheetTextInput;

const errorOf = ({ kind, reason, hint }) =>
  kind === "invalid"
    ? `Invalid: ${reason.toLowerCase()}`
    : [reason, hint].filter(Boolean).join(". ");

export default function ManualEntrySheet({ receiving, listings, reads, onClose }) {
  const field = useSharedField({ onRead: takeQuickText, onSubmit: submit });
  const signal = useSignal();
  const [letters, setLetters] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const refused = refusal?.rawValue === field.text ? refusal : null;

  async function submit(text) {
    const result = await receiving.read(text, "manual");
    if (result.kind === "invalid" || result.kind === "doubtful") {
      // The sheet stays, so that one wrong digit doesn't mean typing all 18 again.
      field.replace(text);
      setRefusal(result);
      signal("invalid");
    } else {
      reads.present(result);
      onClose();
    }
  }

  // Quick text may be a paste. With a prefix, after other text or as a postal code, it is a gun's.
  function takeQuickText(read, rest) {
    if (!rest && !read.startsWith("]") && !resemblanceOf(read)) return submit(read);
    onClose();
    return reads.fromGun(read);
  }

  return (
    <Sheet title="Type code" onClose={onClose}>
      <Text color={colors.secondary}>
        The digits under the barcode, with or without (00). For a torn label, the last four or more.
      </Text>
      <Field
        // iOS changes its keypad only for a field that is newly focused.
        key={letters}
        label="Carton code"
        icon="barcode-outline"
        Input={Input}
        error={refused && errorOf(refused)}
        autoFocus
        autoComplete="off"
        autoCapitalize={letters ? "characters" : "none"}
        inputMode={letters ? "text" : "numeric"}
        submitBehavior="submit"
        blurOnSubmit={false}
        style={styles.code}
        {...field.props}
        trailing={
          <RoundButton
            kind="plain"
            color={colors.primary}
            icon={letters ? "keypad" : "text"}
            label={letters ? "Use digits" : "Use letters"}
            onPress={() => setLetters(!letters)}
          />
        }
      />
      {refused?.kind === "doubtful" && (
        <PillButton
          kind="outline"
          small
          label="Count as over"
          onPress={() => reads.countAsOver(refused).then(onClose)}
        />
      )}
      <Suggestions codes={listings.shortCartonsEnding(field.text)} onPick={submit} />
      <ButtonPair
        left={{ label: "Cancel", onPress: onClose }}
        right={{ label: "Submit", onPress: () => submit(field.text) }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 18 } });
