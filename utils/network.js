import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";

// By default NetInfo asks Google whether the internet is there. Only our own server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener) {
  let last = null;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // Android also reports every change in signal strength.
    const now = `${type} ${isConnected}`;
    if (last !== null && now !== last) listener();
    last = now;
  });
}

/** True only if the phone is sure. Android calls a kind of network that it doesn't know unconnected. */
export async function hasNoNetwork() {
  const { type, isConnected } = await NetInfo.refresh();
  return Platform.OS === "android" ? type === "none" : isConnected === false;
}
