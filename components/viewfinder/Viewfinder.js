import { memo, useState } from "react";
import { useAppActive } from "../../hooks/useAppActive.js";
import { useCameraAccess } from "../../hooks/useCameraAccess.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import LensMessage from "./LensMessage.js";
import LiveCamera from "./LiveCamera.js";

function PermittedCamera(camera) {
  const { status, canAskAgain, ask, openSettings } = useCameraAccess();
  const active = useAppActive();
  if (status === "denied") {
    return (
      <LensMessage
        title="Camera access is off"
        message="Allow the camera in settings. A gun and Type code still work."
        actions={[
          { label: "Open settings", onPress: openSettings },
          ...(canAskAgain ? [{ label: "Ask again", onPress: ask }] : []),
        ]}
      />
    );
  }
  if (status !== "granted" || !active) return <LensMessage title="Starting the camera…" />;
  return <LiveCamera {...camera} />;
}

/** The camera, or why there is none. Mount one at a time: two black each other out. */
function Viewfinder(camera) {
  const [{ cameraOn }, setPreferences] = usePreferences();
  const [failed, setFailed] = useState(false);
  if (!cameraOn) {
    return (
      <LensMessage
        title="Camera off"
        message="Scan with your gun, or type the code."
        actions={[{ label: "Turn camera on", onPress: () => setPreferences({ cameraOn: true }) }]}
      />
    );
  }
  if (failed) {
    return (
      <LensMessage
        title="The camera didn't start"
        message="Another app may be using it."
        actions={[{ label: "Try again", onPress: () => setFailed(false) }]}
      />
    );
  }
  return <PermittedCamera onFailure={() => setFailed(true)} {...camera} />;
}

export default memo(Viewfinder);
