import { useAtomValue } from "jotai";
import { describeRoughPins, routeUrl } from "@/domain/map/mapLinks";
import { directionsTo } from "@/domain/map/routeParts";
import type { Place } from "@/domain/places/schema";
import type { Leg } from "@/domain/schedule/legs";
import type { TripPlan } from "@/domain/schedule/plan";
import { isOldApple } from "@/services/mapApps";
import { openUrl } from "@/services/mapApps/openUrl";
import { settingsAtom } from "@/store/atoms";
import { showToast } from "@/ui/toast";
import type { OpenSheet } from "./todayContext";

/** Opens directions in the map app last used. It stops to ask only the first time, or to warn of a rough pin. */
export function useDirections(
  plan: TripPlan,
  show: (sheet: OpenSheet) => void,
) {
  const { lastMapApp } = useAtomValue(settingsAtom);
  return (place: Place, arriving?: Leg) => {
    const part = directionsTo(plan, place, arriving);
    if (!lastMapApp || describeRoughPins([place]))
      return show({ kind: "directions", part });
    openUrl(routeUrl(lastMapApp, part, isOldApple)).catch(() =>
      showToast("Couldn't open the map app."),
    );
  };
}
