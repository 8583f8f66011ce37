import { useState } from "react";
import { StyleSheet } from "react-native";
import Field from "../../components/Field.js";
import { useAccountCall } from "../../hooks/useAccountCall.js";
import { useSession } from "../../hooks/useSession.js";
import { fonts } from "../../theme/index.js";
import FormFrame from "./FormFrame.js";

const DIGITS = 6;

export default function CodeScreen({ navigation, route }) {
  const { challengeToken, method, email } = route.params;
  const { submitCode } = useSession();
  const { busy, error, setError, run } = useAccountCall("Sign-in needs a connection");
  const [code, setCode] = useState("");

  function submit() {
    if (code.length < DIGITS) return setError("Enter all 6 digits");
    return run(() =>
      submitCode(challengeToken, code).catch((failure) => {
        if (failure.status !== 401) throw failure;
        navigation.popTo("SignIn", { reason: failure.message });
      }),
    );
  }

  return (
    <FormFrame
      title="Enter your code"
      lead={
        method === "email"
          ? `We sent a 6-digit code by e-mail to ${email}.`
          : "Open your authenticator app and enter the 6 digits that it shows for Tallybay."
      }
      action={{ label: "Verify", busy, onPress: submit }}
      link={{ label: "Back", onPress: navigation.goBack }}
    >
      <Field
        label="6-digit code"
        value={code}
        error={error}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        // No maxLength: it would cut a pasted "123 456" before the space is dropped.
        onChangeText={(text) => {
          setCode(text.normalize("NFKC").replace(/\D/g, "").slice(0, DIGITS));
          setError(null);
        }}
        onSubmitEditing={submit}
      />
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.strong, fontSize: 24, letterSpacing: 8, textAlign: "center" },
});
