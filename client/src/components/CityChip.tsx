import { FlashList } from "@shopify/flash-list";
import { useStore } from "jotai";
import Building from "lucide-react-native/icons/building";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { countryName } from "@/domain/places/countries";
import { foldName } from "@/domain/places/foldName";
import { type City, citiesOf } from "@/domain/places/search/cities";
import { counted } from "@/domain/wording";
import { placesAtom } from "@/store/atoms";
import Chip from "@/ui/components/Chip";
import ChoiceRow from "@/ui/components/ChoiceRow";
import SearchBox from "@/ui/components/SearchBox";
import Sheet from "@/ui/components/Sheet";
import { GUTTER, space } from "@/ui/tokens/spacing";

interface Props {
  city?: City;
  onChange: (city?: City) => void;
}

/** The filter by city: a chip, and the sheet of the saved places' cities. */
export default function CityChip({ city, onChange }: Props) {
  const store = useStore();
  const [cities, setCities] = useState<ReturnType<typeof citiesOf>>();
  const [query, setQuery] = useState("");
  const wanted = foldName(query);

  function close() {
    setCities(undefined);
    setQuery("");
  }
  function choose(chosen?: City) {
    close();
    onChange(chosen);
  }

  return (
    <>
      <Chip
        role="button"
        label={city?.name ?? "City"}
        icon={Building}
        isOn={city !== undefined}
        onPress={() => setCities(citiesOf(store.get(placesAtom)))}
      />
      {cities && (
        <Sheet holdsList title="Filter by city" onClose={close}>
          <SearchBox
            label="Search cities"
            placeholder="Search cities"
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <FlashList
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.rows}
            data={
              wanted
                ? cities.filter(({ name }) => foldName(name).includes(wanted))
                : cities
            }
            ListHeaderComponent={
              <ChoiceRow
                title="All cities"
                isOn={!city}
                onPress={() => choose()}
              />
            }
            renderItem={({ item: { name, countryCode, count } }) => (
              <ChoiceRow
                title={name}
                detail={[
                  countryCode && countryName(countryCode),
                  counted(count, "place"),
                ]
                  .filter(Boolean)
                  .join(" · ")}
                isOn={name === city?.name && countryCode === city.countryCode}
                onPress={() => choose({ name, countryCode })}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER },
  rows: { paddingHorizontal: space.sm },
});
