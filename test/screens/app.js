import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getPermission } from "expo-camera";
import App from "../../App.js";
import { A, B, C, D } from "../support/codes.js";
import { createMemoryBackend } from "../support/memoryBackend.js";
import { createMemoryStorage, createMemoryTokenStore } from "../support/memoryStorage.js";

/** Does something, and lets all that follows from it finish. */
export const perform = (action) =>
  act(async () => {
    action();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });

const fire = async (element, ...event) => {
  await perform(() => fireEvent(element, ...event));
  await perform(() => {});
};

export const press = (name, role = "button") =>
  fire(screen.getAllByRole(role, { name }).at(-1), "press");
export const enter = (label, text) => fire(screen.getByLabelText(label), "changeText", text);
export const camera = () => screen.UNSAFE_queryByType("CameraView")?.props;
export const film = (barcode) => perform(() => camera().onBarcodeScanned(barcode));

export async function startApp({ permission = "granted", user } = {}) {
  jest.clearAllMocks();
  getPermission.mockResolvedValue({ status: permission, canAskAgain: false });
  const backend = createMemoryBackend();
  const booking = backend.put("BK-1", [A, B, C]);
  backend.put("BK-2", [D, "CTN-7"], { reviewed: false });
  const account = backend.addAccount("Door 1", user);
  const services = {
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    openSettings: jest.fn(),
    apiUrl: "https://dock.example.com",
    connect: backend.connect,
  };
  render(<App services={services} />);
  await screen.findByLabelText("E-mail", {}, { timeout: 60000 });
  await enter("E-mail", account.email);
  await enter("Password", account.password);
  await press("Sign in");
  return { backend, booking, account, ...services };
}

export async function startReceiving(options) {
  const app = await startApp(options);
  await press(/^BK-1,/);
  return app;
}
