import type { Data } from "@/domain/data/data";
import { isUntouchedGuess, rowOfWaiting } from "@/domain/exchange/placedRow";
import { hasShortLink } from "@/domain/shares/keptLinks";
import type { KeptLink } from "@/domain/shares/schema";
import { unmatchedIdsAtom } from "@/store/importing";
import type { ActionContext } from "./context";

const canBeLookedUp = (link: KeptLink) =>
  Boolean(rowOfWaiting(link).address) || hasShortLink(link);

/** Leaves the guessed pins, and the waiting places that say where they are, for `matchQueuedPlace`. */
export function queueForMatching(
  { atoms }: ActionContext,
  { places, keptLinks }: Pick<Data, "places" | "keptLinks">,
) {
  const ids = [
    ...places.filter(isUntouchedGuess),
    ...keptLinks.filter(canBeLookedUp),
  ].map(({ id }) => id);
  if (ids.length > 0)
    atoms.set(unmatchedIdsAtom, queued => [...new Set(queued.concat(ids))]);
}

/** After a Merge, a Replace or a Restore. A shared link has no name yet, and waits for the user's review. */
export function queueAllForMatching(context: ActionContext) {
  const { places, keptLinks } = context.readData();
  queueForMatching(context, {
    places,
    keptLinks: keptLinks.filter(link => link.name),
  });
}
