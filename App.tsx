import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type FC, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { palette } from "./src/assets/colors";
import { fontFiles } from "./src/assets/fonts";
import { AppBanner, ProblemDialog } from "./src/components/appNotices";
import { OverlayHost } from "./src/components/overlay";
import type { Device } from "./src/device";
import { ServicesContext } from "./src/hook";
import { useStartup } from "./src/hook/useStartup";
import { Router, type RouterProps } from "./src/router";
import { CrashScreen, StartupScreen } from "./src/view/startup";

void SplashScreen.preventAutoHideAsync();

interface AppProps extends RouterProps {
  device: Device;
}

export const App: FC<AppProps> = ({ device, linking }) => {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const startup = useStartup(device);
  const ready = (fontsLoaded || fontError !== null) && startup.phase !== "opening";
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider style={styles.app}>
      <StatusBar style="light" />
      {startup.phase === "running" ? (
        <ServicesContext value={startup.running}>
          <Provider store={startup.running.store}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <OverlayHost>
                <AppBanner />
                {/* Its own provider, so that a screen under the banner is not inset twice. */}
                <SafeAreaProvider>
                  <Router linking={linking} />
                </SafeAreaProvider>
                <ProblemDialog />
              </OverlayHost>
            </ErrorBoundary>
          </Provider>
        </ServicesContext>
      ) : (
        <StartupScreen startup={startup} />
      )}
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({ app: { backgroundColor: palette.screen } });
