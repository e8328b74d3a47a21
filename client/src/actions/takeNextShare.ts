import { letWait } from "@/domain/shares/keptLinks";
import type { ActionContext } from "./context";

/**
 * Says which new link to open, now that no link's form is open. If the last
 * was closed without being saved or skipped, it and all behind it wait instead.
 */
export function takeNextShare(
  { readData, commit }: ActionContext,
  closedId?: string,
): { nextId?: string; waitingCount?: number } {
  const links = readData().keptLinks.filter(link => link.isNew);
  if (!links.some(link => link.id === closedId))
    return { nextId: links[0]?.id };
  return commit(letWait()).ok ? { waitingCount: links.length } : {};
}
