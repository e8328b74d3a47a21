import type { Family } from "@saved-places/common/links/link";

export type FaultCode =
  | "uncaught"
  | "unhandled-rejection"
  | "render"
  | "storage-read"
  | "storage-damage"
  | "storage-write"
  | "backend-answer"
  | "file-save"
  | "import"
  | "share-read"
  | "sign-in"
  | "test"
  | `link-${Family}`;

/** A screen or an action, by its name in our code. Never the user's text. */
export interface Step {
  category: "screen" | "action";
  message: string;
}

export interface Diagnostics {
  /** Resolves once the report has left or been dropped. Nothing need wait. */
  capture(error: unknown, code: FaultCode): Promise<void>;
  setUser(id: string | null): void;
  /** It starts off. While off, it keeps nothing and sends nothing. */
  setEnabled(isOn: boolean): void;
  note(step: Step): void;
}

/** What is known of a fault, besides the error itself. */
export interface Fault {
  code: FaultCode;
  userId: string | null;
  trail: readonly Step[];
  /** False once diagnostics have been turned off, even if turned on again. */
  isAllowed: () => boolean;
}

export interface Outlet {
  open(): void;
  send(error: Error, fault: Fault): Promise<void>;
}

const TRAIL_LENGTH = 20;
const MOST_REPEATS = 3;
const MOST_REPORTS = 30;
const ERROR_NAME = /^[A-Za-z]{0,40}(?:Error|Exception|Violation)$/;
const CODE_LINE = /\.(?:m?[jt]sx?|jsbundle|bundle)\S*:\d+:\d+\)?$/;

/** A message can quote anything, so only the type and the lines of code stay. */
function withoutWords(thrown: unknown, code: FaultCode): Error {
  const {
    name,
    message,
    stack = "",
  } = thrown instanceof Error ? thrown : new Error();
  const error = new Error(code);
  error.name = ERROR_NAME.test(name) ? name : "Error";
  const lines = String(stack)
    .replace(message, "")
    .split("\n")
    .filter(line => CODE_LINE.test(line));
  error.stack = [`${error.name}: ${code}`, ...lines].join("\n");
  return error;
}

/** The rules that hold for every outlet: consent, the cap and the trail. */
export function createDiagnostics(outlet: Outlet): Diagnostics {
  let userId: string | null = null;
  /** All that is gathered belongs to one spell of being on. */
  let spell:
    | { trail: Step[]; repeats: Map<string, number>; total: number }
    | undefined;
  return {
    setUser(id) {
      userId = id;
    },
    setEnabled(isOn) {
      if (!isOn) spell = undefined;
      else if (!spell) {
        spell = { trail: [], repeats: new Map(), total: 0 };
        outlet.open();
      }
    },
    note(step) {
      if (spell && spell.trail.at(-1)?.message !== step.message)
        spell.trail = [...spell.trail, step].slice(-TRAIL_LENGTH);
    },
    async capture(thrown, code) {
      const own = spell;
      if (!own) return;
      const error = withoutWords(thrown, code);
      const kind = `${error.stack?.split("\n", 2)}`;
      const repeats = own.repeats.get(kind) ?? 0;
      if (
        code !== "test" &&
        (repeats >= MOST_REPEATS || own.total >= MOST_REPORTS)
      )
        return;
      own.repeats.set(kind, repeats + 1);
      own.total += 1;
      // A failure to report must not itself be reported.
      await outlet
        .send(error, {
          code,
          userId,
          trail: own.trail,
          isAllowed: () => spell === own,
        })
        .catch(() => {});
    },
  };
}

/** Records in memory and sends nothing. */
export function createLocalDiagnostics() {
  const captured: (Fault & { error: Error })[] = [];
  const send: Outlet["send"] = async (error, fault) =>
    void captured.push({ ...fault, error });
  return { ...createDiagnostics({ open() {}, send }), captured };
}
