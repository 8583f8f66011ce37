import { useRef, useState } from "react";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import RoundButton from "../../components/RoundButton.js";
import { useAccountCall } from "../../hooks/useAccountCall.js";
import { useSession } from "../../hooks/useSession.js";
import { plural } from "../../utils/format.js";
import EmailField, { emailError } from "./EmailField.js";
import FormFrame from "./FormFrame.js";

function Notices({ reason, unsent }) {
  return (
    <>
      {Boolean(reason) && <Notice tone="warning" icon="time-outline" title={reason} />}
      {unsent.map(({ userId, displayName, count }) => (
        <Notice
          key={userId}
          tone="primary"
          icon="cloud-upload-outline"
          title={`${plural(count, "unsent item")} waiting on this phone`}
          message={`${displayName} must sign in here to send ${count === 1 ? "it" : "them"}.`}
        />
      ))}
    </>
  );
}

export default function SignInScreen({ navigation, route }) {
  const { signIn, expiredEmail, unsent = [] } = useSession();
  const { busy, error, setError, run } = useAccountCall("Sign-in needs a connection");
  const [email, setEmail] = useState(expiredEmail ?? "");
  const [password, setPassword] = useState("");
  const [checked, setChecked] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const passwordField = useRef(null);

  function submit() {
    setChecked(true);
    setError(password ? null : "Enter your password");
    if (emailError(email) || !password) return;
    run(async () => {
      const challenge = await signIn(email, password);
      if (!challenge) return;
      // The next person at a shared phone must not find it after "Back".
      setPassword("");
      navigation.setParams({ reason: undefined });
      navigation.navigate("Code", { ...challenge, email: email.trim() });
    });
  }

  const reason =
    route.params?.reason ?? (expiredEmail && "Your session has expired. Sign in again.");
  return (
    <FormFrame
      title="Sign in"
      lead="Use the account your employer gave you."
      notices={<Notices reason={reason} unsent={unsent} />}
      action={{ label: "Sign in", busy, onPress: submit }}
      link={{ label: "Forgot password", onPress: () => navigation.navigate("Reset", { email }) }}
    >
      <EmailField
        value={email}
        error={checked && emailError(email)}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setEmail}
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <Field
        ref={passwordField}
        label="Password"
        value={password}
        error={error}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        returnKeyType="go"
        onChangeText={(text) => {
          setPassword(text);
          setError(null);
        }}
        onSubmitEditing={submit}
        trailing={
          <RoundButton
            kind="plain"
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={revealed ? "Hide what I type" : "Show what I type"}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
    </FormFrame>
  );
}
