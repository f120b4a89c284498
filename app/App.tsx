import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CannotStart } from "@/components/auth/CannotStart";
import { FONT_FILES } from "@/constants/fonts";
import { AccountProvider } from "@/hooks/AccountProvider";
import { useLaunch } from "@/hooks/useLaunch";
import { RuntimeContext } from "@/hooks/useRuntime";
import { Navigator } from "@/screens/Navigator";

void SplashScreen.preventAutoHideAsync();

/** The splash stays until the device has said who is signed in, so that Welcome never flashes past. */
export default function App(): ReactElement | null {
  const { runtime, i18n, occupancy, status, retry } = useLaunch();
  // A font that fails to load leaves the system's in its place.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = status !== "reading" && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <RuntimeContext value={runtime}>
          {status !== "ready" ? (
            <CannotStart cause={status} onRetry={retry} />
          ) : (
            <AccountProvider occupancy={occupancy}>
              <Navigator />
            </AccountProvider>
          )}
        </RuntimeContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
