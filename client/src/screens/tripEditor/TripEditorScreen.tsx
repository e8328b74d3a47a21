import { FlashList } from "@shopify/flash-list";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Luggage from "lucide-react-native/icons/luggage";
import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import MapAppSheet from "@/components/MapAppSheet";
import { deleteTrip, editTrip } from "@/domain/trips/changes";
import { formatTripDates } from "@/domain/trips/dates";
import { type MapApp, routeParts, routeUrl } from "@/domain/trips/mapLinks";
import { MAX_DAY_COUNT } from "@/domain/trips/schema";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { useTripPlan } from "@/hooks/useTripPlan";
import type { ScreenProps } from "@/navigation/routes";
import { isOldApple, maxRoutePoints } from "@/services/mapApps";
import IconButton from "@/ui/components/IconButton";
import MenuSheet from "@/ui/components/MenuSheet";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";
import DaySection from "./DaySection";
import StopPicker from "./StopPicker";
import StopSheet from "./StopSheet";

type OpenSheet =
  | { kind: "menu" }
  | { kind: "add"; dayIndex: number | null }
  | { kind: "route"; dayIndex?: number }
  | { kind: "stop"; stopId: string };

export default function TripEditorScreen({
  navigation,
  route,
}: ScreenProps<"TripEditor">) {
  const { tripId } = route.params;
  const commit = useCommit();
  const { bottom } = useSafeAreaInsets();
  const plan = useTripPlan(tripId);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);
  if (!plan)
    return (
      <Page>
        <PageHeader title="This trip was deleted" onBack={navigation.goBack} />
      </Page>
    );

  const { trip } = plan;
  const { name, dayCount } = trip;
  const stranded = counted(plan.days.at(-1)?.stops.length ?? 0, "stop");
  const setDays = (count: number, notice: string) =>
    commit(editTrip(tripId, { dayCount: count }), { notice });
  const targets = (app: MapApp, dayIndex?: number) =>
    routeParts(plan, dayIndex, maxRoutePoints(app)).map(part => ({
      url: routeUrl(app, part, isOldApple),
      detail: `${part.places[0]?.name} to ${part.places.at(-1)?.name}`,
    }));

  function remove() {
    navigation.goBack();
    commit(deleteTrip(tripId), { notice: `Deleted ${name}` });
  }

  return (
    <Page>
      <PageHeader
        title={name}
        subtitle={formatTripDates(trip)}
        onBack={navigation.goBack}
      >
        <IconButton
          icon={Luggage}
          label="Packing list"
          onPress={() => navigation.navigate("TripPacking", { tripId })}
        />
        <IconButton
          icon={Ellipsis}
          label="Trip menu"
          onPress={() => setSheet({ kind: "menu" })}
        />
      </PageHeader>
      <FlashList
        data={[...plan.days.map(day => ({ day })), { day: undefined }]}
        contentContainerStyle={{ paddingBottom: bottom }}
        renderItem={({ item: { day } }) => (
          <DaySection
            plan={plan}
            day={day}
            onAdd={() =>
              setSheet({ kind: "add", dayIndex: day?.dayIndex ?? null })
            }
            onRoute={() => setSheet({ kind: "route", dayIndex: day?.dayIndex })}
            onStop={stopId => setSheet({ kind: "stop", stopId })}
          />
        )}
      />
      {sheet?.kind === "add" && (
        <StopPicker tripId={tripId} dayIndex={sheet.dayIndex} onClose={close} />
      )}
      {sheet?.kind === "stop" && (
        <StopSheet plan={plan} stopId={sheet.stopId} onClose={close} />
      )}
      {sheet?.kind === "route" && (
        <MapAppSheet
          title="Open route"
          targetsFor={app => targets(app, sheet.dayIndex)}
          onClose={close}
        />
      )}
      {sheet?.kind === "menu" && (
        <MenuSheet
          title={name}
          onClose={close}
          items={[
            {
              title: "Open whole trip",
              disabled: plan.days.every(day => day.stops.length === 0),
              onPress: () => setSheet({ kind: "route" }),
            },
            {
              title: "Add a day",
              disabled: dayCount === MAX_DAY_COUNT,
              onPress: () => setDays(dayCount + 1, "Added a day"),
            },
            {
              title: "Remove the last day",
              disabled: dayCount === 1,
              onPress: () =>
                setDays(
                  dayCount - 1,
                  `Removed the day; ${stranded} moved to the backup list`,
                ),
            },
            { title: "Delete trip", tone: "danger", onPress: remove },
          ]}
        />
      )}
    </Page>
  );
}
