import { useState } from "react";
import Notice from "../../components/Notice.js";
import { useAccountCall } from "../../hooks/useAccountCall.js";
import { useSession } from "../../hooks/useSession.js";
import { plural } from "../../utils/format.js";
import EmailField, { emailError } from "./EmailField.js";
import FormFrame from "./FormFrame.js";

const waitAdvice = (ms) =>
  ms > 0 && `Use the latest one, or try again in ${plural(Math.ceil(ms / 60000), "minute")}.`;

export default function ResetScreen({ navigation, route }) {
  const { requestReset } = useSession();
  const { busy, error, setError, run } = useAccountCall("A reset needs a connection");
  const [email, setEmail] = useState(route.params.email);
  const [sent, setSent] = useState(null);

  function submit() {
    setSent(null);
    if (emailError(email)) setError(emailError(email));
    else run(async () => setSent(await requestReset(email)));
  }

  return (
    <FormFrame
      title="Reset password"
      lead="We'll send you a link to choose a new one."
      notices={
        sent && (
          <Notice
            tone="good"
            icon="mail-outline"
            title="If an account exists, a reset e-mail has been sent"
            message={waitAdvice(sent.retryAfterMs)}
          />
        )
      }
      action={{ label: "Send reset link", busy, onPress: submit }}
      link={{ label: "Back", onPress: navigation.goBack }}
    >
      <EmailField
        value={email}
        error={error}
        autoFocus
        returnKeyType="send"
        onChangeText={setEmail}
        onSubmitEditing={submit}
      />
    </FormFrame>
  );
}
