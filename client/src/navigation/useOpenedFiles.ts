import {
  type NavigationContainerRefWithCurrent,
  StackActions,
} from "@react-navigation/native";
import { useEffect } from "react";
import { watchOpenedFiles } from "@/services/files/watchOpenedFiles";
import type { StackParams } from "./routes";

/** Opens each file that another app hands over, on top of whatever is on screen. */
export function useOpenedFiles(
  navigator: NavigationContainerRefWithCurrent<StackParams>,
  isReady: boolean,
) {
  useEffect(() => {
    if (isReady)
      return watchOpenedFiles(uri =>
        navigator.dispatch(StackActions.push("OpenFile", { uri })),
      );
  }, [navigator, isReady]);
}
