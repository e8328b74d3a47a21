import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { StyleSheet } from "react-native";
import PlaceRow from "@/components/PlaceRow";
import { filterPlaces, NO_FILTERS } from "@/domain/places/search";
import { addStops } from "@/domain/trips/changes";
import { listName } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { useSelection } from "@/hooks/useSelection";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import SearchBox from "@/ui/components/SearchBox";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  tripId: string;
  dayIndex: number | null;
  onClose: () => void;
}

export default function StopPicker({ tripId, dayIndex, onClose }: Props) {
  const commit = useCommit();
  const [query, setQuery] = useState("");
  const places = filterPlaces(useAtomValue(placesAtom), {
    ...NO_FILTERS,
    query,
  });
  const { selected = [], toggle } = useSelection();
  const stops = counted(selected.length, "stop");

  function add() {
    onClose();
    commit(addStops(tripId, dayIndex, selected), { notice: `Added ${stops}` });
  }

  return (
    <Sheet
      holdsList
      title="Add stops"
      subtitle={listName(dayIndex)}
      onClose={onClose}
      footer={
        <Button
          label={`Add ${stops}`}
          disabled={selected.length === 0}
          onPress={add}
        />
      }
    >
      <SearchBox
        label="Search saved places"
        placeholder="Search saved places"
        value={query}
        onChangeText={setQuery}
        style={styles.inset}
      />
      {places.length === 0 && (
        <Text tone="secondary" style={styles.inset}>
          Nothing here. Save places in the Places tab first.
        </Text>
      )}
      <FlashList
        data={places}
        extraData={selected}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            isSelected={selected.includes(item.id)}
            onPress={toggle}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { margin: space.lg, marginTop: 0 } });
