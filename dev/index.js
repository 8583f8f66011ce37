import "@expo/metro-runtime";
import "./browser/barcodeDetector.js";
import "./browser/focus.js";
import { registerRootComponent } from "expo";
import App from "../App.js";
import { browserStorage, browserTokenStore } from "./browser/stores.js";

const services = {
  storage: browserStorage,
  tokenStore: browserTokenStore,
  openSettings: () =>
    window.alert("Allow the camera for this site in the browser's settings, then reload."),
  // Under `npm run web`, Expo serves the page and `npm run dev` serves the API.
  apiUrl: __DEV__
    ? (process.env.EXPO_PUBLIC_DEV_API_URL ?? "http://localhost:4000")
    : window.location.origin,
};

registerRootComponent(function Preview() {
  return <App services={services} />;
});
