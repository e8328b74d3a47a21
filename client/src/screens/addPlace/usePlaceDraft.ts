import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useEffect, useState } from "react";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { suggestCategory } from "@/domain/categories/suggestCategory";
import { fitName, type PlaceDraft } from "@/domain/places/draft";
import { findLocality } from "@/services/locality";
import type { SharedPlace } from "@/services/shares/findSharedPlace";

const NUDGE_METERS = 300;

/** The form's values. City, country and category follow the pin until chosen. */
export function usePlaceDraft(initial: PlaceDraft, isNew: boolean) {
  const [draft, setDraft] = useState(initial);
  /** The pin whose city and country are still to be looked up. */
  const [pending, setPending] = useState(isNew ? initial.point : undefined);
  /** The fields that the user has set, as opposed to a link or a look-up. */
  const [touched, setTouched] = useState<Partial<PlaceDraft>>();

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

  function place(point: LatLng | undefined, found: Partial<PlaceDraft>) {
    const isLocalityTyped =
      touched && ("city" in touched || "countryCode" in touched);
    setPending(point);
    setDraft(now => {
      // A nudge keeps the city, which the user may once have corrected.
      const isNudge =
        point && now.point && distanceMeters(point, now.point) < NUDGE_METERS;
      const leavesLink = now.sourceUrl && now.point && !now.isPinApproximate;
      return {
        ...now,
        ...(!isNudge && { city: undefined, countryCode: undefined }),
        isPinApproximate: undefined,
        isPinMoved: leavesLink ? true : now.isPinMoved,
        ...found,
        ...(isLocalityTyped && {
          city: now.city,
          countryCode: now.countryCode,
        }),
        point: point && { lat: point.lat, lng: point.lng },
      };
    });
  }

  function setPin(point: LatLng | undefined, found: Partial<PlaceDraft> = {}) {
    setTouched(now => ({ ...now, point }));
    place(point, found);
  }

  const describe = (hit?: GeocodeHit) => ({
    address: hit?.address,
    city: hit?.city,
    countryCode: hit?.countryCode,
    ...(isNew &&
      !touched?.categoryId && {
        categoryId: hit ? suggestCategory(hit.kind) : BUILT_IN.other.id,
      }),
  });

  return {
    draft,
    isEdited: touched !== undefined,
    isPinChosen: touched?.point !== undefined,
    isLocating: pending !== undefined,
    setPin,
    edit(patch: Partial<PlaceDraft>) {
      setTouched(now => ({ ...now, ...patch }));
      setDraft(now => ({ ...now, ...patch }));
    },
    chooseMatch(hit: GeocodeHit) {
      setPin(hit, {
        ...describe(hit),
        name: draft.name || fitName(hit.name).name,
      });
    },
    prefill({ name, address, url, point, best, isApproximate }: SharedPlace) {
      setTouched(now => now && { ...now, point: undefined });
      place(point, {
        ...describe(best),
        ...fitName(name ?? touched?.name ?? ""),
        ...(touched?.note && { note: touched.note }),
        address: address ?? best?.address ?? touched?.address,
        sourceUrl: url,
        isPinMoved: undefined,
        isPinApproximate: isApproximate || undefined,
      });
    },
  };
}
export type DraftState = ReturnType<typeof usePlaceDraft>;
