import { describeRoughPins, routeUrl } from "@/domain/map/mapLinks";
import { MAX_PART_POINTS, routeParts } from "@/domain/map/routeParts";
import type { TripPlan } from "@/domain/schedule/plan";
import { MODE_NAMES } from "@/domain/schedule/planWords";
import { isOldApple, maxRoutePoints } from "@/services/mapApps";
import MapAppSheet from "./MapAppSheet";

interface Props {
  plan: TripPlan;
  /** Without one, the whole trip. */
  dayIndex?: number;
  onClose: () => void;
}

export default function RouteSheet({ plan, dayIndex, onClose }: Props) {
  return (
    <MapAppSheet
      title={dayIndex === undefined ? "Open whole trip" : "Open route"}
      warning={describeRoughPins(
        routeParts(plan, dayIndex, MAX_PART_POINTS).flatMap(
          part => part.places,
        ),
      )}
      onClose={onClose}
      targetsFor={async app =>
        routeParts(plan, dayIndex, await maxRoutePoints(app)).map(part => ({
          url: routeUrl(app, part, isOldApple),
          detail: `${part.places[0]?.name} to ${part.places.at(-1)?.name} · ${MODE_NAMES[part.mode]}`,
        }))
      }
    />
  );
}
