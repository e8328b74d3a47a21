import type { Family } from "@saved-places/common/links/link";
export type FaultCode =
  | "storage-read"
  | "storage-write"
  | "backend-answer"
  | "file-save"
  | "share-read"
  | `link-${Family}`;

export interface Diagnostics {
  capture(error: unknown, code?: FaultCode): void;
  setUser(id: string | null): void;
}

const KEPT_CALLS = 50;

/** Records calls in memory and sends nothing. */
export function createLocalDiagnostics() {
  const local = {
    userId: null as string | null,
    captured: [] as { error: unknown; code?: FaultCode }[],
    capture(error: unknown, code?: FaultCode) {
      local.captured = [...local.captured, { error, code }].slice(-KEPT_CALLS);
    },
    setUser(id: string | null) {
      local.userId = id;
    },
  };
  return local;
}

export const diagnostics: Diagnostics = createLocalDiagnostics();
