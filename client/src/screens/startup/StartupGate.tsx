import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { AppState } from "react-native";
import { runMonitor } from "@/services/diagnostics";
import { newId } from "@/services/ids";
import { connectAtom, connectionAtom } from "@/store/connection";
import { guardClosing } from "@/store/device";
import { addFurtherFaces, FONT_FILES } from "@/ui/tokens/fonts";
import LoadFailure from "./LoadFailure";
import StorageNotices from "./StorageNotices";

void SplashScreen.preventAutoHideAsync();
addFurtherFaces();

interface Props {
  children: ReactNode;
}

/** Draws the app once its data is loaded, so nothing can be written sooner. */
export default function StartupGate({ children }: Props) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const connection = useAtomValue(connectionAtom);
  const connect = useSetAtom(connectAtom);
  const isWaiting = connection.status === "loading" || !(hasFonts || fontError);

  useEffect(() => void connect(), [connect]);

  useEffect(() => {
    if (connection.status !== "ready") return;
    const { store } = connection;
    const onSwitch = AppState.addEventListener("change", () => store.flush());
    const stopGuarding = guardClosing(store, newId);
    return () => {
      stopGuarding();
      onSwitch.remove();
      store.close();
    };
  }, [connection]);

  useEffect(() => {
    if (isWaiting) return;
    SplashScreen.hide();
    runMonitor.endStart();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (connection.status !== "ready")
    return (
      <LoadFailure isNewer={connection.status === "newer"} onRetry={connect} />
    );
  return <StorageNotices>{children}</StorageNotices>;
}
