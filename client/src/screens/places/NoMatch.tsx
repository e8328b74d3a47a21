import { useSetAtom } from "jotai";
import SearchX from "lucide-react-native/icons/search-x";
import { NO_FILTERS } from "@/domain/places/search/filter";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";
import { filtersAtom } from "./filters";

export default function NoMatch() {
  const setFilters = useSetAtom(filtersAtom);
  return (
    <EmptyState
      icon={SearchX}
      hue="neutral"
      title="No places match"
      message="Try fewer words, or another category."
    >
      <Button
        label="Clear filters"
        tone="neutral"
        onPress={() => setFilters(NO_FILTERS)}
      />
    </EmptyState>
  );
}
