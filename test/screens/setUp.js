import "react-native-gesture-handler/jestSetup";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-crypto", () => require("node:crypto"));

jest.mock("expo-camera", () => {
  const { createPermissionHook } = require("expo");
  const getPermission = jest.fn();
  return {
    getPermission,
    CameraView: "CameraView",
    useCameraPermissions: createPermissionHook({
      getMethod: getPermission,
      requestMethod: getPermission,
    }),
  };
});

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock("expo-audio", () => {
  const play = jest.fn();
  return {
    play,
    setAudioModeAsync: async () => {},
    createAudioPlayer: () => ({ seekTo: async () => {}, play }),
  };
});
