import type { LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { savedAs, withoutKnown } from "@/domain/places/results";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";
import { findWellKnown, geocoder } from "@/services/geocoder";
import { placesAtom } from "@/store/atoms";

const BACKEND_DELAY_MS = 300;
const MIN_BACKEND_LENGTH = 2;
const LISTED_HITS = 6;

/**
 * What the gazetteer and then the backend know by these words, apart from the
 * places that are saved already, unless it `keepsSaved`. `near` is sent to the backend.
 */
export function useResults(words: string, near?: LatLng, keepsSaved = false) {
  const places = useAtomValue(placesAtom);
  // The last answer stays up until the next, so the list does not flicker.
  const [known, setKnown] = useState({ words: "", hits: [] as GeocodeHit[] });
  const findKnown = useEffectEvent(() =>
    findWellKnown(words, near ?? places[places.length - 1]),
  );
  useEffect(() => {
    if (!words) return setKnown({ words, hits: [] });
    let isWanted = true;
    void findKnown().then(hits => isWanted && setKnown({ words, hits }));
    return () => {
      isWanted = false;
    };
  }, [words]);

  const asked = words.length < MIN_BACKEND_LENGTH ? "" : words;
  const { answer } = useLatestAnswer(asked, BACKEND_DELAY_MS, query =>
    geocoder.search(query, near),
  );

  const groups = useMemo(() => {
    const wellKnown = known.hits.slice(0, LISTED_HITS);
    const others = withoutKnown(answer?.hits ?? [], known.hits);
    const saved = new Map(
      [...wellKnown, ...others].map(hit => [
        hit,
        keepsSaved ? undefined : savedAs(places, hit),
      ]),
    );
    // A saved town still has its sights to offer.
    const isNew = (hit: GeocodeHit) => hit.isTown || !saved.get(hit);
    return {
      saved: [...saved.values()].filter(place => place !== undefined),
      wellKnown: wellKnown.filter(isNew),
      others: others.filter(isNew).slice(0, LISTED_HITS),
    };
  }, [known, answer, places, keepsSaved]);

  return {
    ...groups,
    isSearching: known.words !== words || (asked !== "" && !answer),
    isBackendOut: answer?.failure !== undefined,
  };
}
export type Results = ReturnType<typeof useResults>;
