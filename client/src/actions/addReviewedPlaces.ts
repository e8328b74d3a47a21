import { type Pace, partOf } from "@saved-places/common/pace";
import { prepareAdditions } from "@/domain/exchange/additions";
import { gatherEntries } from "@/domain/exchange/entries";
import type { Review } from "@/domain/exchange/review";
import { deletePlaces } from "@/domain/places/changes";
import type { Place } from "@/domain/places/schema";
import { offerOfList, placesOffered } from "@/domain/places/tripOffer";
import type { CommitResult } from "@/store/dataStore";
import { tripOfferAtom } from "@/store/justSaved";
import { commitImport } from "./commitImport";
import type { ActionContext } from "./context";
import { queueForMatching } from "./queueForMatching";

function offerTrip({ atoms, readData }: ActionContext, listed: Place[]) {
  const offer = offerOfList(listed);
  const open = atoms.get(tripOfferAtom);
  // An offer for that town already takes in whatever is saved after it.
  const isOffered =
    open?.townName === offer?.townName &&
    open &&
    placesOffered(readData().places, open).length > 0;
  if (offer && !isOffered) atoms.set(tripOfferAtom, offer);
}

/** Saves the ticked lists whole or not at all, and leaves look-ups for later. */
export async function addReviewedPlaces(
  context: ActionContext,
  review: Review,
  unticked: ReadonlySet<string>,
  pace: Pace,
): Promise<{ result: CommitResult; placeCount: number; waitingCount: number }> {
  const data = context.readData();
  const isCurrent =
    data.places === review.comparedWith.places &&
    data.keptLinks === review.comparedWith.keptLinks;
  const entries = isCurrent
    ? review.entries
    : await gatherEntries(review.rows, data, partOf(pace, 0, 0.4));
  const { places, waiting, changes } = await prepareAdditions(
    entries,
    unticked,
    { now: new Date().toISOString(), newId: context.services.newId },
    partOf(pace, 0.4, 0.7),
  );
  const counts = { placeCount: places.length, waitingCount: waiting.length };
  const result = await commitImport(context, changes, {
    pause: partOf(pace, 0.7, 1).rest,
    unstampsOnUndo: true,
    keepsRestorePoint:
      review.fileName !== undefined && places.length + waiting.length > 0,
  });
  if (!result.ok) return { result, ...counts };

  queueForMatching(context, { places, keptLinks: waiting });
  if (review.fileName === undefined && places.length > 0)
    offerTrip(context, [
      ...entries.flatMap(({ saved }) =>
        saved && !saved.visitedAt ? saved : [],
      ),
      ...places,
    ]);
  function undo() {
    const undone = result.ok ? result.undo() : result;
    // A waiting place that has been matched since is a place under the same id.
    if (undone.ok && waiting.length > 0)
      context.commit(deletePlaces(waiting.map(({ id }) => id)));
    return undone;
  }
  return { result: { ok: true, undo }, ...counts };
}
