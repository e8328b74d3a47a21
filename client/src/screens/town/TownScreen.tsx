import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useAtomValue, useSetAtom } from "jotai";
import X from "lucide-react-native/icons/x";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { saveResults } from "@/actions/saveResults";
import ResultGroup from "@/components/finder/ResultGroup";
import { keyOfHit, savedAs } from "@/domain/places/results";
import { counted } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { toggled } from "@/hooks/useSelection";
import type { ScreenProps } from "@/navigation/routes";
import { placesAtom } from "@/store/atoms";
import { justSavedAtom, tripOfferAtom } from "@/store/justSaved";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageFooter from "@/ui/components/PageFooter";
import PageHeader from "@/ui/components/PageHeader";
import Text from "@/ui/components/Text";
import { showToast } from "@/ui/toast";
import { GUTTER, space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";
import SightRow, { SIGHT_TEXT_INSET } from "./SightRow";
import TownMap from "./TownMap";
import { useTown } from "./useTown";

/** About as many sights as a first visit of two days holds. */
const FIRST_VISIT = 8;

/** A town's best-known sights, to tick and save together. */
export default function TownScreen({ navigation, route }: ScreenProps<"Town">) {
  const { name, lat, lng, isForTrip } = route.params;
  const found = useTown(name, { lat, lng });
  const { isCramped } = useTextRoom();
  const places = useAtomValue(placesAtom);
  const setJustSaved = useSetAtom(justSavedAtom);
  const offerTrip = useSetAtom(tripOfferAtom);
  const save = useAction({ saveResults });
  const [ticked, setTicked] = useState<readonly GeocodeHit[]>([]);

  const { town, sights, dayTrips, saved } = useMemo(() => {
    const { town, sights = [], dayTrips = [] } = found ?? {};
    const all = [...sights, ...dayTrips, ...(town ? [town] : [])];
    const saved = new Map(all.map(hit => [hit, savedAs(places, hit)]));
    return { town, sights, dayTrips, saved };
  }, [found, places]);
  // A saved place can still be added to a trip.
  const canTick = (hit: GeocodeHit) => isForTrip || !saved.get(hit);
  const open = sights.filter(canTick);
  const isAllTicked = open.every(sight => ticked.includes(sight));

  function close() {
    const { routes } = navigation.getState();
    navigation.pop(routes[routes.length - 2]?.name === "AddPlace" ? 2 : 1);
  }

  function saveAll(hits: readonly GeocodeHit[]) {
    const result = save(hits.map(hit => ({ hit })));
    if (!result.ok) return showToast(result.reason);
    const { placeIds } = result;
    const savedEarlier = sights.flatMap(sight => {
      const place = saved.get(sight);
      return place && !place.visitedAt ? place.id : [];
    });
    setJustSaved(placeIds);
    const toPlan = [...savedEarlier, ...placeIds];
    if (!isForTrip && hits[0] !== town && toPlan.length > 1)
      offerTrip({ townName: name, placeIds: toPlan });
    close();
  }

  const rowOf = (hit: GeocodeHit) => (
    <SightRow
      key={keyOfHit(hit)}
      sight={hit}
      isSaved={saved.get(hit) !== undefined}
      isTicked={ticked.includes(hit)}
      onToggle={
        canTick(hit) ? () => setTicked(now => toggled(now, hit)) : undefined
      }
    />
  );

  // It stays in sight while sights are ticked, unless large text needs its room.
  const map = found && (
    <TownMap sights={sights.length > 0 ? sights : dayTrips} ticked={ticked} />
  );

  return (
    <Page>
      <PageHeader
        title={name}
        subtitle={town?.address}
        onBack={navigation.goBack}
      >
        <IconButton icon={X} label="Close" onPress={close} />
      </PageHeader>
      {map && !isCramped && <View style={styles.pinned}>{map}</View>}
      <PageBody>
        {isCramped && map}
        {!found && (
          <Text role="status" tone="secondary">
            {found === null
              ? "The list of sights couldn't load. Try again with a connection."
              : "Loading…"}
          </Text>
        )}
        <ResultGroup
          title="Best-known sights · typical stay"
          inset={SIGHT_TEXT_INSET}
          action={
            open.length > 0 && (
              <Button
                label={isAllTicked ? "Select none" : "Select all"}
                tone="link"
                size="medium"
                onPress={() => {
                  const others = ticked.filter(hit => !open.includes(hit));
                  setTicked(isAllTicked ? others : [...open, ...others]);
                }}
              />
            )
          }
        >
          {sights.map(rowOf)}
        </ResultGroup>
        <ResultGroup title="Day trips" inset={SIGHT_TEXT_INSET}>
          {dayTrips.map(rowOf)}
        </ResultGroup>
      </PageBody>
      <PageFooter>
        {ticked.length === 0 && open.length > FIRST_VISIT && (
          <ButtonRow>
            <Button
              label={`Tick the top ${FIRST_VISIT}`}
              tone="neutral"
              onPress={() => setTicked(open.slice(0, FIRST_VISIT))}
            />
            <Button
              label={`${isForTrip ? "Add" : "Save"} the top ${FIRST_VISIT}`}
              onPress={() => saveAll(open.slice(0, FIRST_VISIT))}
            />
          </ButtonRow>
        )}
        {ticked.length === 0 && town && canTick(town) ? (
          <Button
            label={`${isForTrip ? "Add" : "Save"} ${name} itself`}
            tone="link"
            size="medium"
            style={styles.itself}
            onPress={() => saveAll([town])}
          />
        ) : (
          <Button
            label={
              isForTrip
                ? `Add ${counted(ticked.length, "stop")}`
                : `Save ${counted(ticked.length, "place")}`
            }
            disabled={ticked.length === 0}
            onPress={() => saveAll(ticked)}
          />
        )}
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: GUTTER, marginBottom: space.sm },
  itself: { marginVertical: -space.sm },
});
