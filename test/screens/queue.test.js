import NetInfo from "@react-native-community/netinfo";
import { render, screen } from "@testing-library/react-native";
import { AppState, RefreshControl } from "react-native";
import CrashBoundary from "../../components/CrashBoundary.js";
import { A } from "../support/codes.js";
import { enter, film, perform, press, startApp, startReceiving } from "./app.js";

test("a second factor leads through the Code screen to the Queue", async () => {
  const { account } = await startApp({ user: { mfaRequired: true } });
  expect(screen.getByLabelText("6-digit code").props.autoComplete).toBe("one-time-code");
  await enter("6-digit code", account.code);
  await press("Verify");
  expect(screen.getByText("Not reviewed")).toBeOnTheScreen();
});

test("pulling down refreshes the Queue", async () => {
  const { backend } = await startApp();
  backend.put("BK-3", []);
  await perform(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  expect(screen.getByText("BK-3")).toBeOnTheScreen();
});

test("the app uploads when it comes forward or the network changes, whatever NetInfo thinks", async () => {
  const { backend, booking } = await startReceiving();
  const tell = (listeners, ...events) =>
    events.forEach((event) => listeners.mock.calls.forEach((call) => call.at(-1)(event)));
  const wakes = [
    () => tell(AppState.addEventListener, "active"),
    () =>
      tell(
        NetInfo.addEventListener,
        { type: "none" },
        { type: "wifi", isInternetReachable: false },
      ),
  ];
  for (const [at, wake] of wakes.entries()) {
    backend.offline = true;
    await film({ data: booking.expectedCodes[at] });
    expect(screen.getByText("Offline")).toBeOnTheScreen();
    backend.offline = false;
    await perform(wake);
    expect(backend.counted(booking)).toHaveLength(at + 1);
  }
});

test("the menu names the user and the server, and signing out warns of unsent work", async () => {
  const { backend, account } = await startReceiving();
  backend.offline = true;
  await film({ data: A });
  for (const name of ["Back", "Menu"]) await press(name);
  for (const words of [account.email, "https://dock.example.com"])
    expect(screen.getByText(words)).toBeOnTheScreen();
  await press("Sign out");
  expect(screen.getByText("1 item not synced")).toBeOnTheScreen();
  await press("Sign out");
  expect(screen.getByText("1 unsent item waiting on this phone")).toBeOnTheScreen();
});

test("a crash in a screen shows a way back", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error("Broken");
    return null;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  broken = false;
  await press("Back to the queue");
  expect(screen.queryByText("Something went wrong")).toBeNull();
});
