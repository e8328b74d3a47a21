import { useAtomValue, useStore } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { counted, formatCount } from "@/domain/wording";
import type { ScreenProps } from "@/navigation/routes";
import { placesAtom, placesByIdAtom } from "@/store/atoms";
import { approximateCountAtom } from "@/store/sharedPlaces";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageFooter from "@/ui/components/PageFooter";
import PageHeader from "@/ui/components/PageHeader";
import PinCheck from "./PinCheck";

/** Goes through the approximate pins, newest first. A settled one gives way to the next. */
export default function CheckPinsScreen({
  navigation,
}: ScreenProps<"CheckPins">) {
  const store = useStore();
  const placesById = useAtomValue(placesByIdAtom);
  const left = useAtomValue(approximateCountAtom);
  const [ids] = useState(() =>
    store
      .get(placesAtom)
      .filter(place => place.isPinApproximate)
      .map(place => place.id)
      .reverse(),
  );
  // Only skipping moves this, so Undo brings the settled place back into view.
  const [from, setFrom] = useState(0);
  const isInDoubt = (id: string) => placesById.get(id)?.isPinApproximate;
  const at = ids.findIndex((id, index) => index >= from && isInDoubt(id));
  const place = placesById.get(ids[at] ?? "");
  const previous = ids.slice(0, from).map(isInDoubt).lastIndexOf(true);

  return (
    <Page>
      <PageHeader
        title="Check pins"
        subtitle={
          place && `${formatCount(at + 1)} of ${formatCount(ids.length)}`
        }
        onBack={navigation.goBack}
      />
      <PageBody key={place?.id}>
        {place ? (
          <PinCheck place={place} />
        ) : (
          <EmptyState
            icon={CircleCheck}
            title={left > 0 ? "That was the last one" : "Every pin is exact"}
            message={
              left > 0
                ? `${counted(left, "pin")} left to check another time.`
                : "There is nothing left to check."
            }
          >
            <Button label="Done" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </PageBody>
      {place && (
        <PageFooter>
          <ButtonRow>
            <Button
              label="Previous"
              tone="neutral"
              disabled={previous < 0}
              onPress={() => setFrom(previous)}
            />
            <Button
              label="Skip"
              tone="neutral"
              onPress={() => setFrom(at + 1)}
            />
          </ButtonRow>
        </PageFooter>
      )}
    </Page>
  );
}
