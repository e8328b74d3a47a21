import { hasShortLink } from "@/domain/shares/keptLinks";
import type { KeptLink } from "@/domain/shares/schema";
import {
  isRetryingLinksAtom,
  retriedLinksAtom,
  waitingLinksAtom,
} from "@/store/sharedPlaces";
import type { ActionContext } from "./context";

const MOST_LINKS_A_ROUND = 20;
/** After this many in a row, it is the connection and not the link. */
const MOST_FAILURES = 5;

/**
 * Follows the waiting short links, so that the list can name them. Those that
 * failed go to the back of the next round, so none holds up the others.
 */
export async function retryWaitingLinks({ atoms, services }: ActionContext) {
  if (atoms.get(isRetryingLinksAtom)) return;
  atoms.set(isRetryingLinksAtom, true);
  const tried = atoms.get(retriedLinksAtom);
  const turns = new Map([...tried.keys()].map((id, turn) => [id, turn]));
  const turnOf = (link: KeptLink) => turns.get(link.id) ?? -1;
  const unread = atoms
    .get(waitingLinksAtom)
    .filter(link => !tried.has(link.id) || tried.get(link.id)?.failure)
    .sort((a, b) => turnOf(a) - turnOf(b));

  let asked = 0;
  let failures = 0;
  for (const link of unread) {
    if (asked === MOST_LINKS_A_ROUND || failures === MOST_FAILURES) break;
    if (!hasShortLink(link)) continue;
    const found = await services.findKeptPlace(link);
    asked++;
    failures = found.failure && found.requestFailure ? failures + 1 : 0;
    atoms.set(retriedLinksAtom, known => {
      const next = new Map(known);
      next.delete(link.id);
      return next.set(link.id, found);
    });
  }
  atoms.set(isRetryingLinksAtom, false);
}
