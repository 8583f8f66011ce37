import { API_URL } from "@env";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { openSettings } from "expo-linking";
import App from "./App.js";
import { secureTokenStore } from "./utils/tokenStore.js";

const services = {
  storage: AsyncStorage,
  tokenStore: secureTokenStore,
  openSettings,
  apiUrl: API_URL,
};

registerRootComponent(function Tallybay() {
  return <App services={services} />;
});
