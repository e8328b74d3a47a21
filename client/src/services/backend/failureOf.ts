import {
  failureOfStatus,
  type RequestFailure,
} from "@saved-places/common/wire/links";
import type { BackendAnswer } from ".";

/** What to tell the user of a request that brought no answer. */
export function failureOf(
  answer: BackendAnswer<unknown> & { ok: false },
): RequestFailure {
  if (answer.reason === "refused") return failureOfStatus(answer.status);
  return answer.reason === "unreachable" ? "offline" : "server-error";
}
