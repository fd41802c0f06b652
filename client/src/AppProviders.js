import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmProvider } from "./components/shared/ConfirmProvider";
import { ErrorBoundary } from "./components/shared/ErrorBoundary";
import { SnackbarProvider } from "./components/shared/SnackbarProvider";
import { AuthProvider, useAuth } from "./context/AuthContext";
import { DeviceProvider } from "./context/DeviceContext";
import { FormattersProvider } from "./context/FormattersContext";
import { MessageQueueProvider } from "./context/MessageQueueContext";
import { QueryProvider } from "./context/QueryProvider";
import { SocketProvider } from "./context/SocketContext";
import { colors } from "./theme/theme";

/** Every provider that does not depend on navigation. */
export function AppProviders({ device, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary onError={device.hideSplashScreen}>
            <DeviceProvider device={device}>
              <AuthProvider>
                <SessionProviders>{children}</SessionProviders>
              </AuthProvider>
            </DeviceProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Remounts when an account leaves, which discards its cache and every screen's state. */
function SessionProviders({ children }) {
  const { generation } = useAuth();

  return (
    <QueryProvider key={generation}>
      <SocketProvider>
        <MessageQueueProvider>
          <FormattersProvider>
            <SnackbarProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </SnackbarProvider>
          </FormattersProvider>
        </MessageQueueProvider>
      </SocketProvider>
    </QueryProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
