import Navigation from "lucide-react-native/icons/navigation";
import { Fragment } from "react";
import type { Place } from "@/domain/places/schema";
import type { TimedLeg } from "@/domain/schedule/clock";
import {
  hotelOf,
  legTo,
  type PlannedDay,
  type TimedStop,
} from "@/domain/schedule/plan";
import {
  describeClockShift,
  describeLeg,
  describeStay,
  returnTitle,
} from "@/domain/schedule/planWords";
import { timeWarnings } from "@/domain/schedule/warnings";
import { describeTimeWarning } from "@/domain/schedule/warningWords";
import { formatMinutes } from "@/domain/trips/todayWords";
import { joinDetails } from "@/domain/wording";
import Badge from "@/ui/components/Badge";
import Divider from "@/ui/components/Divider";
import IconButton from "@/ui/components/IconButton";
import DayRow from "./DayRow";
import { useTodayTools } from "./todayContext";

interface Props {
  rest: PlannedDay;
  /** Its rows cannot be tapped, and say what would change. */
  isPreview?: boolean;
}

/** The stops that are not done, then tonight's hotel or the way home. */
export default function RestRows({ rest, isPreview }: Props) {
  const { today, clock, show, openDirections } = useTodayTools();
  const { formatTime } = clock;
  const hotel = hotelOf(rest.stops);
  const home = rest.returnHome;
  const warnings = timeWarnings(rest);

  const warningsOf = (stopId?: string) =>
    warnings
      .filter(warning => warning.stopId === stopId)
      .map(warning => {
        const words = describeTimeWarning(warning, rest, formatTime);
        return [words.title, words.detail].filter(Boolean).join(" ");
      });

  const wayOf = (leg?: TimedLeg) =>
    leg &&
    joinDetails(
      describeLeg(leg).lead +
        (leg.departureTime ? ` at ${clock.writeTime(leg.departureTime)}` : ""),
      describeClockShift(leg),
    );

  function changeOf({ stop, visit }: TimedStop) {
    if (stop.bookedTime) return visit.lateMinutes === 0 && "Booking kept";
    const planned = today.day.stops.find(each => each.stop.id === stop.id);
    return (
      planned &&
      planned.visit.startsAt !== visit.startsAt &&
      `Was ${formatTime(planned.visit.startsAt)}`
    );
  }

  function detailOf(entry: TimedStop, leg?: TimedLeg) {
    const { stop, place, visit } = entry;
    const free = visit.startsAt - visit.arrivesAt + (leg?.freeMinutes ?? 0);
    return joinDetails(
      entry === hotel ? "Tonight" : isPreview && changeOf(entry),
      wayOf(leg),
      free > 0 && `${formatMinutes(free)} free`,
      stop.dwellMinutes > 0 && describeStay(entry, false),
      place.isPinApproximate && "Approximate pin",
    );
  }

  const directionsTo = (place: Place, leg?: TimedLeg) =>
    !isPreview && (
      <IconButton
        icon={Navigation}
        tone="link"
        label={`Directions to ${place.name}`}
        onPress={() => openDirections(place, leg)}
      />
    );

  return (
    <>
      {rest.stops.map((entry, index) => {
        const { stop, place, visit } = entry;
        const leg = legTo(rest, index);
        const isHotel = entry === hotel;
        return (
          <Fragment key={stop.id}>
            {isHotel && index > 0 && <Divider />}
            <DayRow
              at={visit.startsAt}
              entry={entry}
              number={isPreview ? today.done.length + index + 1 : undefined}
              name={place.name}
              detail={detailOf(entry, leg)}
              warnings={warningsOf(stop.id)}
              tag={
                !(isPreview || isHotel || index > 0) && (
                  <Badge label="Next" hue="accent" />
                )
              }
              action={isHotel && directionsTo(place, leg)}
              onPress={
                isPreview ? undefined : () => show({ kind: "stop", entry, leg })
              }
            />
          </Fragment>
        );
      })}
      {home && rest.stops.length > 0 && <Divider />}
      {home && (
        <DayRow
          at={home.arrivesAt}
          name={returnTitle(home)}
          detail={wayOf(home)}
          warnings={warningsOf()}
          action={directionsTo(home.to, home)}
        />
      )}
    </>
  );
}
