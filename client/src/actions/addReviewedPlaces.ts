import { prepareAdditions } from "@/domain/exchange/additions";
import { gatherEntries } from "@/domain/exchange/entries";
import { type Pace, partOf } from "@/domain/exchange/pace";
import { isUntouchedGuess, rowOfWaiting } from "@/domain/exchange/placedRow";
import type { Review } from "@/domain/exchange/review";
import { deletePlaces } from "@/domain/places/changes";
import { hasShortLink } from "@/domain/shares/keptLinks";
import type { CommitResult } from "@/store/dataStore";
import { unmatchedIdsAtom } from "@/store/importing";
import { commitImport } from "./commitImport";
import type { ActionContext } from "./context";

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
    keepsRestorePoint:
      review.fileName !== undefined && places.length + waiting.length > 0,
  });
  if (!result.ok) return { result, ...counts };

  const findable = waiting.filter(
    link => rowOfWaiting(link).address || hasShortLink(link),
  );
  const unmatched = [...places.filter(isUntouchedGuess), ...findable];
  context.atoms.set(unmatchedIdsAtom, ids =>
    ids.concat(unmatched.map(({ id }) => id)),
  );
  function undo() {
    const undone = result.ok ? result.undo() : result;
    // A waiting place that has been matched since is a place under the same id.
    if (undone.ok && findable.length > 0)
      context.commit(deletePlaces(findable.map(({ id }) => id)));
    return undone;
  }
  return { result: { ok: true, undo }, ...counts };
}
