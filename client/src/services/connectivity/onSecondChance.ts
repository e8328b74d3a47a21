import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Calls back when the connection returns, or the app comes to the front. */
export function onSecondChance(retry: () => void): () => void {
  const listeners = [
    addNetworkStateListener(({ isConnected }) => isConnected && retry()),
    AppState.addEventListener("change", state => state === "active" && retry()),
  ];
  return () => {
    for (const listener of listeners) listener.remove();
  };
}
