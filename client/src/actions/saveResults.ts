import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { type Change, inOneStep } from "@/domain/data/change";
import { addPlace } from "@/domain/places/changes";
import { fieldsOfHit } from "@/domain/places/form/values";
import { savedAs } from "@/domain/places/results";
import type { ActionContext } from "./context";

/** A search result, and the search that found it, which may hold a house number. */
export interface PickedResult {
  hit: GeocodeHit;
  typed?: string;
}

/** Saves search results as they are. One that is saved already gives that place's id. */
export function saveResults(
  { readData, commit, services }: ActionContext,
  results: readonly PickedResult[],
): { ok: true; placeIds: string[] } | { ok: false; reason: string } {
  const placeIds: string[] = [];
  const additions: Change[] = [];
  for (const { hit, typed } of results) {
    const fields = fieldsOfHit(hit, typed);
    if (!fields) continue;
    const saved = savedAs(readData().places, { ...hit, name: fields.name });
    const id = saved?.id ?? services.newId();
    placeIds.push(id);
    if (!saved) additions.push(addPlace(id, fields));
  }
  const result = commit(inOneStep(...additions));
  return result.ok ? { ok: true, placeIds } : result;
}
