import { useStore } from "jotai";
import { useEffect } from "react";
import { prepareSavedSearch } from "@/domain/places/search/searchText";
import { runJob } from "@/services/jobs/runJob";
import { placesAtom } from "@/store/atoms";
import { preparedCountAtom } from "./filters";

/** Readies the search in the background, at the start and as places are added. */
export function usePreparedSearch(placeCount: number) {
  const store = useStore();
  useEffect(() => {
    if (placeCount === 0) return store.set(preparedCountAtom, 0);
    const stop = new AbortController();
    void runJob(prepareSavedSearch(store.get(placesAtom)), stop.signal).then(
      () => store.set(preparedCountAtom, placeCount),
    );
    return () => stop.abort();
  }, [store, placeCount]);
}
