import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./src/components/ErrorBoundary";
import MotionProvider from "./src/components/MotionProvider";
import Navigator from "./src/screens/Navigator";
import RecoveryScreen from "./src/screens/RecoveryScreen";
import { openStorage } from "./src/services/startup";
import { retryPendingFileOperations } from "./src/services/surveyFiles";
import { AdaptersContext, useAdapters } from "./src/state/adapters";
import { colors, fonts, paperTheme } from "./src/theme";

const FONT_FILES = {
  [fonts.medium]: require("./assets/fonts/Inter-Medium.ttf"),
  [fonts.semiBold]: require("./assets/fonts/Inter-SemiBold.ttf"),
  [fonts.bold]: require("./assets/fonts/Inter-Bold.ttf"),
  [fonts.extraBold]: require("./assets/fonts/Inter-ExtraBold.ttf"),
  MaterialDesignIcons: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
};

function StorageGate({ children }) {
  const adapters = useAdapters();
  const [status, setStatus] = useState(() => openStorage(adapters));

  useEffect(() => {
    if (status !== "ready") return undefined;
    // Deferred, so that Home is drawn first.
    const timeoutId = setTimeout(() => retryPendingFileOperations(adapters), 0);
    return () => clearTimeout(timeoutId);
  }, [adapters, status]);

  return status === "ready" ? (
    children
  ) : (
    <RecoveryScreen cause={status} onRetry={() => setStatus(openStorage(adapters))} />
  );
}

export default function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      {(areFontsLoaded || fontError) && (
        <SafeAreaProvider>
          <AdaptersContext value={adapters}>
            <PaperProvider theme={paperTheme}>
              <MotionProvider>
                <ErrorBoundary
                  onError={adapters.crashReporter.capture}
                  renderFallback={(reset) => <RecoveryScreen cause="renderError" onRetry={reset} />}
                >
                  <StorageGate>
                    <Navigator />
                  </StorageGate>
                </ErrorBoundary>
              </MotionProvider>
            </PaperProvider>
          </AdaptersContext>
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
