import type { Diagnostics } from "./diagnostics";

export function watchUncaught({ capture }: Diagnostics): void {
  addEventListener("error", ({ error }) => error && capture(error, "uncaught"));
  addEventListener("unhandledrejection", ({ reason }) =>
    capture(reason, "unhandled-rejection"),
  );
}
