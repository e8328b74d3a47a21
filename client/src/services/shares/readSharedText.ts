import { readShare, resolveLink } from "@saved-places/common/links";
import { linkReadingSchema } from "@saved-places/common/wire/links";
import { askBackend } from "@/services/backend";

/** A browser cannot read a redirect, so a short link alone goes to the backend. */
export const readSharedText = (text: string) =>
  readShare(text, async link => {
    const local = await resolveLink(link, () => Promise.reject());
    if (local.type !== "unreadable" || local.reason !== "offline") return local;
    const answer = await askBackend("/links", linkReadingSchema, {
      json: { text: link.text },
    });
    return answer.ok ? answer.value : local;
  });
