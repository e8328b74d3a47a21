import { readLink } from "@saved-places/common/links";
import { findLinks } from "@saved-places/common/links/findLinks";
import {
  type LinkReading,
  linkReadingSchema,
} from "@saved-places/common/wire/links";
import { askBackend } from "@/services/backend";

/** A browser cannot read a redirect, so only short links go to the backend. */
export async function readSharedText(text: string): Promise<LinkReading> {
  const local = await readLink(text, () => Promise.reject());
  if (local.type !== "unreadable" || local.reason !== "offline") return local;
  const json = { text: findLinks(text).links[0]?.text };
  const answer = await askBackend("/links", linkReadingSchema, { json });
  return answer.ok ? answer.value : local;
}
