import { foldText } from "@saved-places/common/fold";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { allCountries, countryName } from "@/domain/places/countries";
import Button from "@/ui/components/Button";
import Row from "@/ui/components/Row";
import SearchBox from "@/ui/components/SearchBox";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  code?: string;
  onChange: (code?: string) => void;
}

export default function CountryField({ code, onChange }: Props) {
  const [query, setQuery] = useState<string>();
  const name = code ? countryName(code) : "None";
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        Country
      </Text>
      <Button
        label={name}
        spokenLabel={`${name}, change country`}
        tone="neutral"
        size="medium"
        style={styles.box}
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
            data={[{ code: undefined, name: "None" }, ...allCountries()].filter(
              country => foldText(country.name).includes(foldText(query)),
            )}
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
  field: { gap: 6 },
  box: { minHeight: 48, justifyContent: "flex-start" },
  search: { marginHorizontal: space.lg },
});
