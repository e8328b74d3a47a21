import { StatusBar } from "expo-status-bar";
import { Provider } from "jotai";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "@/navigation/ErrorBoundary";
import RootNavigator from "@/navigation/RootNavigator";
import StartupGate from "@/screens/startup/StartupGate";
import AppColumn from "@/ui/components/AppColumn";
import ToastHost from "@/ui/components/ToastHost";

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider>
            <StatusBar style="auto" />
            <AppColumn>
              <StartupGate>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </StartupGate>
              <ToastHost />
            </AppColumn>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
