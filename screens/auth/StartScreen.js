import Screen from "../../components/Screen.js";
import StateMessage from "../../components/StateMessage.js";
import { useSession } from "../../hooks/useSession.js";

export default function StartScreen() {
  const { phase, start } = useSession();
  return (
    <Screen>
      {phase === "failed" ? (
        <StateMessage
          tone="danger"
          icon="warning-outline"
          title="This phone's storage can't be read"
          message="Nothing has been erased. If this goes on, restart the phone."
          action={{ label: "Try again", onPress: start }}
        />
      ) : (
        <StateMessage title="Starting…" />
      )}
    </Screen>
  );
}
