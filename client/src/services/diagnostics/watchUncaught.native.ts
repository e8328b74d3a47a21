import type { Diagnostics } from "./diagnostics";

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(): void;
  }): void;
}

export function watchUncaught({ capture }: Diagnostics): void {
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void capture(error, "uncaught").finally(() => crash(error, isFatal));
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
