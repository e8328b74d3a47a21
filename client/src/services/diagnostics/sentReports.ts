import type { ErrorEvent } from "@sentry/react-native";

const KEPT_REPORTS = 10;

let reports: readonly ErrorEvent[] = [];
const listeners = new Set<() => void>();

/** The latest reports since the app started, newest first, as they went out. */
export const sentReports = {
  get: () => reports,
  add(report: ErrorEvent) {
    reports = [report, ...reports].slice(0, KEPT_REPORTS);
    for (const listener of listeners) listener();
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
