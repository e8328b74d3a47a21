import { env } from "@/core/env";
import {
  createDiagnostics,
  createLocalDiagnostics,
  type Diagnostics,
} from "./diagnostics";
import { monitorRun } from "./runMonitor";
import { runRecord } from "./runRecord";
import { sentReports } from "./sentReports";

function createSentryDiagnostics(dsn: string): Diagnostics {
  let sender:
    | Promise<ReturnType<typeof import("./sentry").startSentry> | undefined>
    | undefined;
  /** The SDK is not even loaded until diagnostics are on. */
  const open = () => {
    sender ??= import("./sentry")
      .then(({ startSentry }) => startSentry(dsn, sentReports.add))
      .catch(() => {
        sender = undefined;
        return undefined;
      });
    return sender;
  };
  return createDiagnostics({
    open,
    send: async (error, fault) => (await open())?.(error, fault),
  });
}

// The bundler sees the variable, so a build with no address leaves the SDK out.
export const diagnostics =
  process.env.EXPO_PUBLIC_SENTRY_DSN && env.sentryDsn
    ? createSentryDiagnostics(env.sentryDsn)
    : createLocalDiagnostics();

export const runMonitor = monitorRun(diagnostics, runRecord);
