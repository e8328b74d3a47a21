import type { Diagnostics } from "./diagnostics";
import type { RunMonitor } from "./runMonitor";

/** Passes on what the browser knows: uncaught errors, and whether the page is in use. */
export function watchApp({ capture }: Diagnostics, run: RunMonitor): void {
  addEventListener("error", ({ error }) => error && capture(error, "uncaught"));
  addEventListener("unhandledrejection", ({ reason }) =>
    capture(reason, "unhandled-rejection"),
  );

  const followPage = () => run.setInFront(!document.hidden);
  followPage();
  addEventListener("visibilitychange", followPage);
  addEventListener("pageshow", followPage);
  addEventListener("pagehide", () => run.setInFront(false));
  addEventListener("afterprint", run.excuseHoldUp);
}
