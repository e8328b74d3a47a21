import { formatPoint } from "@saved-places/common/geo";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { addStops } from "@/domain/trips/changes";
import { type PlannedDay, planTrip } from "@/domain/trips/plan";
import { formatDuration, markEstimate } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { openUrl } from "@/services/openUrl";
import { placesByIdAtom, stopsByTripAtom, tripsByIdAtom } from "@/store/atoms";
import Badge from "@/ui/components/Badge";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import MenuSheet from "@/ui/components/MenuSheet";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";

const openRoute = ({ stops }: PlannedDay) =>
  openUrl(
    `https://www.google.com/maps/dir/${stops.map(({ place }) => formatPoint(place)).join("/")}`,
  );

export default function TripEditorScreen({
  navigation,
  route,
}: ScreenProps<"TripEditor">) {
  const { tripId } = route.params;
  const commit = useCommit();
  const trip = useAtomValue(tripsByIdAtom).get(tripId);
  const stops = useAtomValue(stopsByTripAtom).get(tripId) ?? [];
  const places = useAtomValue(placesByIdAtom);
  const [addingTo, setAddingTo] = useState<number>();
  const days = trip ? planTrip(trip, stops, places).days : [];
  return (
    <Page>
      <PageHeader
        title={trip?.name ?? "Trip not found"}
        onBack={navigation.goBack}
      />
      <PageBody>
        {days.map(day => (
          <Card key={day.dayIndex}>
            <Row
              flush
              title={`Day ${day.dayIndex + 1}`}
              trailing={
                <Badge
                  size="large"
                  label={markEstimate(
                    formatDuration(day.totalSeconds),
                    day.hasEstimate,
                  )}
                />
              }
            />
            {day.stops.map(({ stop, place, arrival }) => (
              <Row
                key={stop.id}
                flush
                title={place.name}
                detail={
                  arrival &&
                  markEstimate(
                    formatDuration(arrival.seconds),
                    arrival.isEstimate,
                  )
                }
              />
            ))}
            <Button
              label="Add stops"
              tone="link"
              onPress={() => setAddingTo(day.dayIndex)}
            />
            <Button
              label="Open route"
              tone="strong"
              disabled={day.stops.length === 0}
              onPress={() => openRoute(day)}
            />
          </Card>
        ))}
      </PageBody>
      {addingTo !== undefined && (
        <MenuSheet
          title="Add stops"
          onClose={() => setAddingTo(undefined)}
          items={[...places.values()].map(place => ({
            title: place.name,
            onPress: () => commit(addStops(tripId, addingTo, [place.id])),
          }))}
        />
      )}
    </Page>
  );
}
