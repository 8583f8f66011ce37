import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

// A device may refuse, to save power; receiving goes on regardless.
const ignore = () => {};

export function useScreenAwake(wanted) {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return undefined;
    const activated = activateKeepAwakeAsync(tag);
    activated.catch(ignore);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [wanted, tag]);
}
