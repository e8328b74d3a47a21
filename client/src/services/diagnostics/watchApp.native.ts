import { AppState } from "react-native";
import type { Diagnostics } from "./diagnostics";
import type { RunMonitor } from "./runMonitor";

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(): void;
  }): void;
}

/** Passes on what the phone knows: uncaught errors, and whether the app is in use. */
export function watchApp({ capture }: Diagnostics, run: RunMonitor): void {
  // iOS is "inactive" in the app switcher, where closing the app is no fault,
  // but also while it launches.
  run.setInFront(AppState.currentState !== "background");
  AppState.addEventListener("change", state =>
    run.setInFront(state === "active"),
  );

  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void capture(error, "uncaught").finally(() => {
      // This crash has its report, and needs no second one at the next start.
      if (isFatal) run.setInFront(false);
      crash(error, isFatal);
    });
  });
  // There is one tracker, and in development it is React Native's warning box.
  if (__DEV__) return;
  (
    globalThis as { HermesInternal?: Hermes }
  ).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, reason) => capture(reason, "unhandled-rejection"),
    onHandled() {},
  });
}
