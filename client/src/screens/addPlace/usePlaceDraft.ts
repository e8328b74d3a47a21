import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { useEffect, useState } from "react";
import type { PlaceDraft } from "@/domain/places/draft";
import { findLocality } from "@/services/locality";

const NUDGE_METERS = 300;

/** The form's values. City and country follow the pin until they are typed. */
export function usePlaceDraft(initial: PlaceDraft, isNew: boolean) {
  const [start] = useState(initial);
  const [draft, setDraft] = useState(initial);
  /** The pin whose city and country are still to be looked up. */
  const [pending, setPending] = useState(isNew ? initial.point : undefined);
  const [isLocalityTyped, setLocalityTyped] = useState(false);

  useEffect(() => {
    if (!pending) return;
    let isWanted = true;
    void findLocality(pending).then(({ city, countryCode }) => {
      if (!isWanted) return;
      setDraft(now => ({
        ...now,
        city: now.city ?? city,
        countryCode: now.countryCode ?? countryCode,
      }));
      setPending(undefined);
    });
    return () => {
      isWanted = false;
    };
  }, [pending]);

  return {
    draft,
    isEdited: draft !== start,
    isLocating: pending !== undefined,
    edit(patch: Partial<PlaceDraft>) {
      if ("city" in patch || "countryCode" in patch) setLocalityTyped(true);
      setDraft(now => ({ ...now, ...patch }));
    },
    setPin(point: LatLng | undefined, found: Partial<PlaceDraft> = {}) {
      setPending(point);
      setDraft(now => ({
        ...now,
        // A nudge keeps the city, which the user may once have corrected.
        ...(!(
          point &&
          now.point &&
          distanceMeters(point, now.point) < NUDGE_METERS
        ) && { city: undefined, countryCode: undefined }),
        isPinApproximate: undefined,
        isPinMoved: now.sourceUrl && now.point ? true : now.isPinMoved,
        ...found,
        ...(isLocalityTyped && {
          city: now.city,
          countryCode: now.countryCode,
        }),
        point: point && { lat: point.lat, lng: point.lng },
      }));
    },
  };
}
export type DraftState = ReturnType<typeof usePlaceDraft>;
