import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashBoundary from "./components/CrashBoundary.js";
import GunInput from "./components/GunInput.js";
import { ServicesContext, useStartedServices } from "./hooks/useServices.js";
import { useSession } from "./hooks/useSession.js";
import CodeScreen from "./screens/auth/CodeScreen.js";
import ResetScreen from "./screens/auth/ResetScreen.js";
import SignInScreen from "./screens/auth/SignInScreen.js";
import StartScreen from "./screens/auth/StartScreen.js";
import QueueScreen from "./screens/queue/QueueScreen.js";
import ReceiveScreen from "./screens/receive/ReceiveScreen.js";
import SummaryScreen from "./screens/receive/SummaryScreen.js";
import { colors, fontFiles } from "./theme/index.js";

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

setBackgroundColorAsync(colors.page);

function Navigator() {
  const { phase } = useSession();
  if (phase === "starting" || phase === "failed") return <StartScreen />;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {phase === "signedIn" ? (
          <>
            <Stack.Screen name="Queue" component={QueueScreen} />
            <Stack.Screen name="Receive" component={ReceiveScreen} />
            <Stack.Screen name="Summary" component={SummaryScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
            <Stack.Screen name="Reset" component={ResetScreen} />
          </>
        )}
      </Stack.Navigator>
      {phase === "signedIn" && <GunInput />}
    </NavigationContainer>
  );
}

/** `services` is what differs between a phone and a browser: storage, tokenStore, openSettings, apiUrl. */
export default function App({ services }) {
  const started = useStartedServices(services);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ServicesContext value={started}>
          <CrashBoundary>
            <Navigator />
          </CrashBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
