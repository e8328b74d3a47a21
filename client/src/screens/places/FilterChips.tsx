import { atom, useAtomValue, useSetAtom } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import type { PlaceFilters } from "@/domain/places/search";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { toggled } from "@/hooks/useSelection";
import { categoriesAtom } from "@/store/atoms";
import Chip from "@/ui/components/Chip";
import ChipRow from "@/ui/components/ChipRow";
import { filtersAtom } from "./filters";

// One atom each, so that typing a search does not draw the chips again.
const isFavoriteAtom = atom(get => get(filtersAtom).isFavorite);
const isVisitedAtom = atom(get => get(filtersAtom).isVisited);
const categoryIdsAtom = atom(get => get(filtersAtom).categoryIds);

export default memo(function FilterChips() {
  const isFavorite = useAtomValue(isFavoriteAtom);
  const isVisited = useAtomValue(isVisitedAtom);
  const categoryIds = useAtomValue(categoryIdsAtom);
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
