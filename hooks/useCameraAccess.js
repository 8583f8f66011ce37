import { useCameraPermissions } from "expo-camera";
import { useEffect, useRef } from "react";
import { useAppActive } from "./useAppActive.js";
import { useServices } from "./useServices.js";

/** Asks for the camera once, and notices when it has been allowed in the phone's settings. */
export function useCameraAccess() {
  const { openSettings } = useServices();
  const [permission, ask, check] = useCameraPermissions({ get: false });
  const active = useAppActive();
  const asked = useRef(false);

  useEffect(() => {
    if (!active) return;
    check().then(({ status }) => {
      if (status !== "undetermined" || asked.current) return;
      asked.current = true;
      ask();
    });
  }, [active, ask, check]);

  return { status: permission?.status, canAskAgain: permission?.canAskAgain, ask, openSettings };
}
