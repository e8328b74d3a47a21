import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { atom, useAtom, useAtomValue, useStore } from "jotai";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type PickedResult, saveResults } from "@/actions/saveResults";
import FilterChips from "@/components/FilterChips";
import PlaceBox from "@/components/finder/PlaceBox";
import { townRoute } from "@/components/finder/townRoute";
import { useResults } from "@/components/finder/useResults";
import PlaceRow from "@/components/PlaceRow";
import { readBox } from "@/domain/places/boxText";
import { keyOfHit } from "@/domain/places/results";
import type { Place } from "@/domain/places/schema";
import { filterPlaces, NO_FILTERS } from "@/domain/places/search/filter";
import { counted, formatCount } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { useBatches } from "@/hooks/useBatches";
import { useSelection } from "@/hooks/useSelection";
import { useEditor } from "@/screens/tripEditor/editor";
import { categoriesAtom, placesByIdAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Sheet from "@/ui/components/Sheet";
import { showToast } from "@/ui/toast";
import { GUTTER, space } from "@/ui/tokens/spacing";
import NewPlaces from "./placePicker/NewPlaces";
import { useNearestPlaces } from "./placePicker/useNearestPlaces";
import { useNewPlaceScreens } from "./placePicker/useNewPlaceScreens";

interface Props {
  title: string;
  subtitle: string;
  /** The places nearest to this list come first. */
  dayIndex: number | null;
  putsStaysFirst?: boolean;
  onPickOne?: (place: Place) => void;
  onPickMany?: (ids: readonly string[]) => void;
}

/** The one box inside a trip: saved places first, then any other, saved on the way. */
export default function PlacePicker({
  dayIndex,
  putsStaysFirst,
  onPickOne,
  onPickMany,
  ...titles
}: Props) {
  const store = useStore();
  const editor = useEditor();
  const save = useAction({ saveResults });
  const [plan] = useState(editor.plan);
  const nearest = useNearestPlaces(plan, dayIndex, putsStaysFirst);
  const categories = useAtomValue(categoriesAtom);
  const [filtersAtom] = useState(() => atom(NO_FILTERS));
  const [filters, setFilters] = useAtom(filtersAtom);
  const { selected = [], setSelected, toggle } = useSelection();
  const [ticked, setTicked] = useState<readonly PickedResult[]>([]);
  const list = useRef<FlashListRef<Place>>(null);

  const content = useMemo(() => readBox(filters.query), [filters.query]);
  const words = content.kind === "words" ? content.words : "";
  const results = useResults(words, nearest.anchor);
  const matches = useMemo(() => {
    if (content.kind === "link" || content.kind === "coordinates") return [];
    const found = filterPlaces(nearest.ordered, filters, categories);
    // Loose matches would push the new place that is meant out of sight.
    return found.isClose ? [] : found.places;
  }, [nearest, content, filters, categories]);
  const places = matches.length > 0 ? matches : [...new Set(results.saved)];
  const { batch, more } = useBatches(places);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new search starts at the top
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [filters],
  );

  /** Saves the results, and hands them on with all that is selected. */
  function finish(
    picked: readonly PickedResult[],
    newIds: readonly string[] = [],
  ) {
    const saved = save(picked);
    if (!saved.ok) return showToast(saved.reason);
    const ids = [...new Set([...selected, ...saved.placeIds, ...newIds])];
    const first = store.get(placesByIdAtom).get(ids[0] ?? "");
    if (first) onPickOne?.(first);
    onPickMany?.(ids);
  }
  const screens = useNewPlaceScreens(newIds => finish(ticked, newIds));

  const isTicked = (hit: GeocodeHit) =>
    ticked.some(other => keyOfHit(other.hit) === keyOfHit(hit));

  async function choose(hit: GeocodeHit) {
    if (!onPickMany) return finish([{ hit, typed: words }]);
    const town = await townRoute(hit);
    if (town) return screens.openTown(town);
    const others = ticked.filter(each => keyOfHit(each.hit) !== keyOfHit(hit));
    setTicked(isTicked(hit) ? others : [...others, { hit, typed: words }]);
  }

  const fresh = onPickMany
    ? places.filter(({ id }) => !nearest.isInTrip(id))
    : [];
  const count = selected.length + ticked.length;
  return (
    <Sheet
      holdsList
      {...titles}
      onClose={() => editor.show()}
      footer={
        onPickMany && (
          <View style={styles.footer}>
            {fresh.length > 0 && (
              <Button
                label={`Select all ${formatCount(fresh.length)}`}
                tone="link"
                size="medium"
                onPress={() =>
                  setSelected([
                    ...new Set([...selected, ...fresh.map(({ id }) => id)]),
                  ])
                }
              />
            )}
            <Button
              label={`Add ${counted(count, "stop")}`}
              disabled={count === 0}
              style={styles.fill}
              onPress={() => finish(ticked)}
            />
          </View>
        )
      }
    >
      <PlaceBox
        placeholder="A name or a link"
        value={filters.query}
        onChangeText={query => setFilters({ ...filters, query })}
        style={styles.search}
      />
      {nearest.ordered.length > 0 && <FilterChips filtersAtom={filtersAtom} />}
      <FlashList
        ref={list}
        data={batch}
        extraData={selected}
        keyExtractor={place => place.id}
        onEndReached={more}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.rows}
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            remark={nearest.remarkOn(item.id)}
            isSelected={selected.includes(item.id)}
            onPress={onPickOne ? () => onPickOne(item) : toggle}
          />
        )}
        ListFooterComponent={
          <NewPlaces
            text={filters.query}
            content={content}
            results={results}
            hasSavedMatch={places.length > 0}
            isTicked={hit =>
              onPickMany && (!hit.isTown || isTicked(hit))
                ? isTicked(hit)
                : undefined
            }
            onChoose={choose}
            onOpenForm={screens.openForm}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: space.xs },
  rows: { paddingHorizontal: space.sm },
  footer: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xl },
  fill: { flexGrow: 1 },
});
