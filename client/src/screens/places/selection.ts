import { atom } from "jotai";
import { shownPlacesAtom } from "./filters";

/** The ids that were picked, or undefined when places are not being selected. */
export const pickedIdsAtom = atom<readonly string[] | undefined>(undefined);

/** Those of them that the filters show. Actions touch only these. */
export const selectedIdsAtom = atom(get => {
  const picked = get(pickedIdsAtom);
  if (!picked) return undefined;
  const shown = new Set(get(shownPlacesAtom).map(place => place.id));
  return new Set(picked.filter(id => shown.has(id)));
});
