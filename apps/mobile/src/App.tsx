import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ICON_FONT_ASSETS, SnackbarHost } from "./components";
import { useSessionExpiry } from "./features/auth";
import { usePreferredLocale, usePreferredTheme } from "./features/settings";
import { CrashScreen } from "./root/CrashScreen";
import { RootStack } from "./root/RootStack";
import { startServices } from "./root/startServices";
import type { PlatformAdapters } from "./services/platformAdapters";
import { queryClient } from "./services/queryClient";
import { FONT_ASSETS, ThemeContext } from "./theme";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  adapters: PlatformAdapters;
}

/** Keeps the splash screen until the fonts and the stored records are loaded. */
function AppContent({ apiUrl, adapters }: AppProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [areServicesStarted, setAreServicesStarted] = useState(false);
  useSessionExpiry();

  useEffect(() => {
    startServices(apiUrl, adapters).then(() => setAreServicesStarted(true), showBoundary);
  }, [apiUrl, adapters, showBoundary]);

  if (!areServicesStarted || !(areFontsLoaded || fontError)) return null;
  return (
    <>
      <RootStack onReady={SplashScreen.hide} />
      <SnackbarHost />
    </>
  );
}

export function App(props: AppProps): ReactElement {
  const theme = usePreferredTheme(props.adapters);
  usePreferredLocale();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeContext value={theme}>
              <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
              <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
                <AppContent {...props} />
              </ErrorBoundary>
            </ThemeContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
