import { StatusBar } from "expo-status-bar";
import { Provider } from "jotai";
import { useReducer } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { RestartContext } from "@/hooks/useRestart";
import ErrorBoundary from "@/navigation/ErrorBoundary";
import RootNavigator from "@/navigation/RootNavigator";
import StartupGate from "@/screens/startup/StartupGate";
import AppColumn from "@/ui/components/AppColumn";
import ToastHost from "@/ui/components/ToastHost";

export default function App() {
  const [startCount, restart] = useReducer(count => count + 1, 0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <AppColumn>
            <RestartContext value={restart}>
              <Provider key={startCount}>
                <StartupGate>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </StartupGate>
              </Provider>
            </RestartContext>
            <ToastHost />
          </AppColumn>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
