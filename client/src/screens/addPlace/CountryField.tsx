import { FlashList } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { countryName, findCountries } from "@/domain/places/countries";
import PickerField from "@/ui/components/PickerField";
import Row from "@/ui/components/Row";
import SearchBox from "@/ui/components/SearchBox";
import Sheet from "@/ui/components/Sheet";
import { GUTTER, space } from "@/ui/tokens/spacing";

interface Props {
  code?: string;
  onChange: (code?: string) => void;
}

export default function CountryField({ code, onChange }: Props) {
  const [query, setQuery] = useState<string>();
  return (
    <View>
      <PickerField
        label="Country"
        value={code ? countryName(code) : "None"}
        icon={ChevronDown}
        onPress={() => setQuery("")}
      />
      {query !== undefined && (
        <Sheet holdsList title="Country" onClose={() => setQuery(undefined)}>
          <SearchBox
            label="Search countries"
            placeholder="Search countries"
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <FlashList
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.rows}
            data={[
              ...(query ? [] : [{ code: undefined, name: "None" }]),
              ...findCountries(query),
            ]}
            renderItem={({ item }) => (
              <Row
                title={item.name}
                trailing={null}
                onPress={() => {
                  setQuery(undefined);
                  onChange(item.code);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER },
  rows: { paddingHorizontal: space.sm },
});
