import { readShare } from "@saved-places/common/links";
import { readWithoutRequest } from "@saved-places/common/links/follow";
import { linkReadingSchema } from "@saved-places/common/wire/links";
import { askBackend } from "@/services/backend";
import { failureOf } from "@/services/backend/failureOf";

/** A browser cannot read a redirect, so a short link alone goes to the backend. */
export const readSharedText = (text: string) =>
  readShare(text, async link => {
    const local = readWithoutRequest(link);
    if (local.type !== "unreadable" || local.reason !== "offline") return local;
    const answer = await askBackend("/links", linkReadingSchema, {
      json: { text: link.text },
    });
    return answer.ok ? answer.value : { ...local, reason: failureOf(answer) };
  });
