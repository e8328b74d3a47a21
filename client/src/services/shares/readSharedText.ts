import { readShare } from "@saved-places/common/links";
import { readWithoutRequest } from "@saved-places/common/links/follow";
import {
  failureOfStatus,
  linkReadingSchema,
} from "@saved-places/common/wire/links";
import { askBackend } from "@/services/backend";

/** A browser cannot read a redirect, so a short link alone goes to the backend. */
export const readSharedText = (text: string) =>
  readShare(text, async link => {
    const local = readWithoutRequest(link);
    if (local.type !== "unreadable" || local.reason !== "offline") return local;
    const answer = await askBackend("/links", linkReadingSchema, {
      json: { text: link.text },
    });
    if (answer.ok) return answer.value;
    if (answer.reason === "unreachable") return local;
    const status = answer.reason === "refused" ? answer.status : 500;
    return { ...local, reason: failureOfStatus(status) };
  });
