import { randomUUID } from "expo-crypto";
import { createContext, useContext, useEffect, useState } from "react";
import { AppState } from "react-native";
import { createPhone } from "../sync/phone.js";
import { createPreferences } from "../sync/storage/preferences.js";
import { connectTo } from "../utils/api.js";
import { clock } from "../utils/clock.js";
import { prepareFeedback } from "../utils/feedback.js";
import { onNetworkChange } from "../utils/network.js";

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

function assemble({ storage, tokenStore, openSettings, apiUrl, connect = connectTo(apiUrl) }) {
  return {
    apiUrl,
    openSettings,
    phone: createPhone({ storage, tokenStore, connect, newId: randomUUID, clock }),
    preferences: createPreferences(storage),
  };
}

/** Starts the engine on the services that the entry point handed in. */
export function useStartedServices(given) {
  const [services] = useState(() => assemble(given));
  useEffect(() => {
    const { phone, preferences } = services;
    preferences.load().then(phone.start).then(prepareFeedback);
    const stopListening = onNetworkChange(phone.wake);
    const appState = AppState.addEventListener(
      "change",
      (state) => state === "active" && phone.wake(),
    );
    return () => {
      stopListening();
      appState.remove();
      phone.stop();
    };
  }, [services]);
  return services;
}
