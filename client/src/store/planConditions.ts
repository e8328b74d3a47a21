import { atom } from "jotai";
import type { PlanConditions } from "@/domain/schedule/plan";
import type { ZoneOf } from "@/domain/schedule/zones";
import { settingsAtom } from "./atoms";
import { loadLegsAtom, roadTimesAtom } from "./legCache";

const zonesAtom = atom<{ zoneOf?: ZoneOf }>({});
const dayStartTimeAtom = atom(get => get(settingsAtom).dayStartTime);

/** What every plan is worked out with. It is complete once `loadConditionsAtom` has run. */
export const planConditionsAtom = atom(
  (get): PlanConditions => ({
    roadTimes: get(roadTimesAtom),
    dayStartTime: get(dayStartTimeAtom),
    zoneOf: get(zonesAtom).zoneOf,
  }),
);

/** Reads the leg cache and the map of time zones, which are not needed at start. */
export const loadConditionsAtom = atom(null, async (get, set) => {
  await Promise.all([
    set(loadLegsAtom),
    import("@/domain/schedule/zoneLookup").then(
      ({ zoneOf }) => get(zonesAtom).zoneOf ?? set(zonesAtom, { zoneOf }),
      // A browser that is offline may lack the file. The next trip opened tries again.
      () => {},
    ),
  ]);
});
