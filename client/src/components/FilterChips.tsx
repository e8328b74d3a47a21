import { atom, type PrimitiveAtom, useAtomValue, useSetAtom } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Star from "lucide-react-native/icons/star";
import { memo, useMemo } from "react";
import type { PlaceFilters } from "@/domain/places/search/filter";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { toggled } from "@/hooks/useSelection";
import { categoriesAtom } from "@/store/atoms";
import Chip from "@/ui/components/Chip";
import ChipRow from "@/ui/components/ChipRow";
import CityChip from "./CityChip";
import ListChips from "./lists/ListChips";

interface Props {
  filtersAtom: PrimitiveAtom<PlaceFilters>;
}

/** It reads each filter apart, so that typing a search does not draw it again. */
export default memo(function FilterChips({ filtersAtom }: Props) {
  const parts = useMemo(
    () => ({
      isFavorite: atom(get => get(filtersAtom).isFavorite),
      isVisited: atom(get => get(filtersAtom).isVisited),
      city: atom(get => get(filtersAtom).city),
      lists: atom(get => get(filtersAtom).lists),
      categoryIds: atom(get => get(filtersAtom).categoryIds),
    }),
    [filtersAtom],
  );
  const isFavorite = useAtomValue(parts.isFavorite);
  const isVisited = useAtomValue(parts.isVisited);
  const city = useAtomValue(parts.city);
  const lists = useAtomValue(parts.lists);
  const categoryIds = useAtomValue(parts.categoryIds);
  const categories = useAtomValue(categoriesAtom);
  const lookOf = useCategoryLook();
  const setFilters = useSetAtom(filtersAtom);
  const set = (patch: Partial<PlaceFilters>) =>
    setFilters(now => ({ ...now, ...patch }));
  return (
    <>
      <ChipRow>
        <Chip
          label="Favorites"
          icon={Star}
          isOn={isFavorite}
          onPress={() => set({ isFavorite: !isFavorite })}
        />
        <Chip
          label="Visited"
          icon={CircleCheck}
          isOn={isVisited}
          onPress={() => set({ isVisited: !isVisited })}
        />
        <CityChip city={city} onChange={city => set({ city })} />
        <ListChips chosen={lists} onChange={lists => set({ lists })} />
      </ChipRow>
      <ChipRow>
        <Chip
          label="All"
          isOn={categoryIds.length === 0}
          onPress={() => set({ categoryIds: [] })}
        />
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={lookOf(id).icon}
            iconColor={lookOf(id).hue.ink}
            isOn={categoryIds.includes(id)}
            onPress={() => set({ categoryIds: toggled(categoryIds, id) })}
          />
        ))}
      </ChipRow>
    </>
  );
});
