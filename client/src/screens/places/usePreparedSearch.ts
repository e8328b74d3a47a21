import { useStore } from "jotai";
import { useEffect } from "react";
import { prepareSavedSearch } from "@/domain/places/search/searchText";
import { runJob } from "@/services/jobs/runJob";
import { placesAtom } from "@/store/atoms";

/** Readies the search in the background, at the start and as places are added. */
export function usePreparedSearch(placeCount: number) {
  const store = useStore();
  useEffect(() => {
    if (placeCount === 0) return;
    const stop = new AbortController();
    void runJob(prepareSavedSearch(store.get(placesAtom)), stop.signal);
    return () => stop.abort();
  }, [store, placeCount]);
}
