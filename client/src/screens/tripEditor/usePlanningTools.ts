import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { useStore } from "jotai";
import { useState } from "react";
import {
  MAX_OPTIMIZED_STOPS,
  optimizeDay,
} from "@/domain/planning/optimizeDay";
import { estimateLeg } from "@/domain/schedule/estimate";
import { isRoadMode, type RoadTimes } from "@/domain/schedule/legs";
import {
  type PlannedDay,
  shownLegs,
  type TripPlan,
} from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { editStops } from "@/domain/trips/stopChanges";
import { counted, formatDuration, markEstimate } from "@/domain/wording";
import { useDayFiller } from "@/hooks/useDayFiller";
import { runJob } from "@/services/jobs/runJob";
import { router } from "@/services/router";
import { tripsByIdAtom } from "@/store/atoms";
import { showToast } from "@/ui/toast";
import type { Editor } from "./editor";

/** One point off the backend's roads fails a matrix, so a far one is left out. */
const NEARBY_METERS = 50_000;

/** Road times among a day's places, if the backend has them. */
async function askMatrix(
  { trip }: TripPlan,
  day: PlannedDay,
): Promise<RoadTimes | undefined> {
  const own = day.stops.map(({ place }) => place);
  const ends = [day.start, day.end].flatMap(end =>
    end && own.some(place => distanceMeters(place, end) < NEARBY_METERS)
      ? end
      : [],
  );
  const modes = [
    ...new Set([trip.travelMode, ...shownLegs(day).map(leg => leg.mode)]),
  ].filter(isRoadMode);
  for (const listed of ends.length > 0 ? [[...own, ...ends], own] : [own]) {
    const points: LatLng[] = [...new Set(listed)];
    const tables = await Promise.all(
      modes.map(mode => router.matrix(mode, points)),
    );
    if (tables[0])
      return (mode, from, to) => {
        const seconds =
          tables[modes.indexOf(mode)]?.[points.indexOf(from)]?.[
            points.indexOf(to)
          ];
        return typeof seconds === "number"
          ? { ...estimateLeg(mode, from, to), seconds }
          : undefined;
      };
  }
  return undefined;
}

export function usePlanningTools(
  plan: TripPlan,
  edit: Editor["edit"],
): Pick<Editor, "busyWith" | "optimize" | "fill" | "filled"> {
  const store = useStore();
  const fillDays = useDayFiller();
  const [busyWith, setBusyWith] = useState<Editor["busyWith"]>();
  const [filled, setFilled] = useState<Editor["filled"]>();
  const { trip } = plan;

  async function run<Result>(
    tool: Editor["busyWith"],
    work: () => Promise<Result>,
    apply: (result: Result) => void,
  ) {
    if (busyWith !== undefined) return;
    setBusyWith(tool);
    const result = await work().finally(() => setBusyWith(undefined));
    if (store.get(tripsByIdAtom).get(trip.id) === trip) apply(result);
    else showToast("The trip changed meanwhile, so nothing was moved.");
  }

  function optimize(dayIndex: number) {
    const day = plan.days[dayIndex];
    if (!day) return;
    if (day.stops.length > MAX_OPTIMIZED_STOPS)
      return showToast(
        `Optimize order takes up to ${MAX_OPTIMIZED_STOPS} stops in a day.`,
      );
    void run(
      dayIndex,
      async () => {
        const roadTimes = await askMatrix(plan, day);
        return {
          isEstimate: !roadTimes,
          found: await runJob(optimizeDay(plan, day, roadTimes)),
        };
      },
      ({ found, isEstimate }) => {
        if (!found)
          return showToast(
            `No shorter order was found for ${listName(dayIndex)}.`,
          );
        edit(
          editStops(
            trip.id,
            new Map(
              found.stops.map(({ stop }, position) => [stop.id, { position }]),
            ),
          ),
          `The new order saves ${markEstimate(formatDuration(found.savedSeconds), isEstimate)}`,
        );
      },
    );
  }

  const fill = () =>
    void run(
      "fill",
      () => fillDays(trip.id),
      filling => {
        if (!filling?.placedCount)
          return showToast(
            "Nothing more fits. Add a day, or shorten some stays.",
          );
        setFilled({ dayIndex: filling.filledDays[0] ?? 0 });
        const left = plan.backup.length - filling.placedCount;
        edit(
          editStops(trip.id, filling.patches),
          `Scheduled ${counted(filling.placedCount, "stop")}${left > 0 ? `; ${left} did not fit` : ""}`,
        );
      },
    );

  return { busyWith, optimize, fill, filled };
}
