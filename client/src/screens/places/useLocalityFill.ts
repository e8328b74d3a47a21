import { useStore } from "jotai";
import { useEffect } from "react";
import { fillLocalities } from "@/actions/fillLocalities";
import { lacksLocality } from "@/domain/places/locality";
import { useAction } from "@/hooks/useAction";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import { placesAtom } from "@/store/atoms";
import { keepUnfilledCount, readUnfilledCount } from "@/store/unfilledCount";

/** Fills in cities and countries at the start, and whenever there is a new chance. */
export function useLocalityFill() {
  const store = useStore();
  const fill = useAction({ fillLocalities });
  useEffect(() => {
    const countLacking = () =>
      store.get(placesAtom).filter(lacksLocality).length;
    // A place at sea must not load the gazetteer at every start.
    void readUnfilledCount().then(async unfilled => {
      if (countLacking() <= unfilled) return;
      await fill();
      await keepUnfilledCount(countLacking());
    });
    return onSecondChance(() => void fill());
  }, [store, fill]);
}
