import type { Family } from "@saved-places/common/links/link";
import * as z from "zod";
import type { FileKind } from "@/domain/exchange/readers/fileKind";

export type FaultCode =
  | "uncaught"
  | "unhandled-rejection"
  | "render"
  | "unclean-exit"
  | "freeze"
  | "slow-start"
  | "storage-read"
  | "storage-damage"
  | "storage-write"
  | "migration"
  | "plan"
  | "exact-spot"
  | "backend-answer"
  | "file-save"
  | "import"
  | "share-read"
  | "sign-in"
  | "test"
  | `import-${FileKind | "export"}`
  | `link-${Family}`;

/** A screen or an action, by its name in our code. Never the user's text. */
export const stepSchema = z.object({
  category: z.enum(["screen", "action"]),
  message: z.string(),
});
export type Step = z.infer<typeof stepSchema>;

export interface Circumstances {
  trail: readonly Step[];
  /** The action that was running. */
  action?: string;
  /** How long a freeze or a start took. */
  seconds?: number;
}

/** What is known of a fault, besides the error itself. */
export interface Fault extends Circumstances {
  code: FaultCode;
  userId: string | null;
  /** The collection's size, as a band. */
  places?: string;
  /** False once diagnostics have been turned off, even if turned on again. */
  isAllowed: () => boolean;
}

const BAND_ENDS = [100, 1_000, 10_000];

/** An exact count could tell one user's reports from another's. */
export function sizeBand(placeCount: number): string {
  const end = BAND_ENDS.find(each => placeCount < each);
  return end ? `under ${end}` : `${BAND_ENDS.at(-1)} or more`;
}

const ERROR_NAME = /^[A-Za-z]{0,40}(?:Error|Exception|Violation)$/;
const CODE_LINE = /\.(?:m?[jt]sx?|jsbundle|bundle)\S*:\d+:\d+\)?$/;

/** A message can quote anything, so only the type and the lines of code stay. */
export function withoutWords(thrown: unknown, code: FaultCode): Error {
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
