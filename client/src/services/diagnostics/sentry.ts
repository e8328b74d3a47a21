import {
  captureException,
  createReactNativeRewriteFrames,
  type ErrorEvent,
  getClient,
  init,
  type StackFrame,
} from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import type { Outlet } from "./diagnostics";
import type { Fault } from "./faults";

/** Only a crash waits for its report, and at most this long. */
const FLUSH_MS = 1_500;
const FILE = /^app:\/\/\/[\w.-]+/;
const FUNCTION = /^[\w$.<>?]{1,80}$/;

/**
 * Sentry fills an empty `ip_address` and `geo` from the connection, and looks
 * up a city even when told not to infer the address. It leaves filled ones
 * alone, and looks up the given address, which belongs to no place or network.
 */
const NOWHERE = { ip_address: "0.0.0.0", geo: { region: "Not collected" } };

function allowedFrame({
  filename = "",
  function: name = "",
  lineno,
  colno,
}: StackFrame): StackFrame {
  return {
    filename: FILE.exec(filename)?.[0],
    function: FUNCTION.test(name) ? name : "?",
    lineno,
    colno,
    in_app: true,
  };
}

/** The report is built anew from these fields. Whatever else the SDK adds stays behind. */
function allowedReport(
  event: ErrorEvent,
  { code, userId, trail, places, action, seconds }: Fault,
): ErrorEvent {
  const [exception] = event.exception?.values ?? [];
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: "javascript",
    level: code === "test" ? "info" : "error",
    release: event.release,
    environment: event.environment,
    tags: { code, os: Platform.OS, places, action, seconds },
    user: { id: userId ?? undefined, ...NOWHERE },
    exception: {
      values: [
        {
          type: exception?.type,
          value: code,
          stacktrace: {
            frames: exception?.stacktrace?.frames?.map(allowedFrame) ?? [],
          },
        },
      ],
    },
    // Faults that throw nothing share a stack, so these have to tell them apart.
    fingerprint: ["{{ default }}", code, ...(action ? [action] : [])],
    breadcrumbs: [...trail],
    debug_meta: event.debug_meta,
  };
}

export function startSentry(
  dsn: string,
  onSend: (report: ErrorEvent) => void,
): Outlet["send"] {
  const faults = new WeakMap<object, Fault>();
  init({
    dsn,
    release: `saved-places@${Constants.expoConfig?.version}`,
    // The native layer would bypass `beforeSend`, and keep events for later.
    enableNative: false,
    autoInitializeNativeSdk: false,
    // The defaults gather addresses, console text and request queries.
    defaultIntegrations: false,
    integrations: [createReactNativeRewriteFrames()],
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend(event, { originalException }) {
      const fault = faults.get(Object(originalException));
      if (!fault?.isAllowed()) return null;
      const report = allowedReport(event, fault);
      onSend(report);
      return report;
    },
  });
  return async (error, fault) => {
    faults.set(error, fault);
    captureException(error);
    await getClient()?.flush(FLUSH_MS);
  };
}
