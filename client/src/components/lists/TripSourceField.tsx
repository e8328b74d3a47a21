import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import Building2 from "lucide-react-native/icons/building-2";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListIcon from "lucide-react-native/icons/list";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { type TripSource, tripSources } from "@/domain/lists/tripSources";
import { countryName } from "@/domain/places/countries";
import { counted } from "@/domain/wording";
import { placesAtom } from "@/store/atoms";
import PickerField from "@/ui/components/PickerField";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import { GUTTER } from "@/ui/tokens/spacing";

const EMPTY = "An empty trip";

interface Props {
  source?: TripSource;
  ideaCount: number;
  onChange: (source?: TripSource) => void;
}

export default function TripSourceField({
  source,
  ideaCount,
  onChange,
}: Props) {
  const places = useAtomValue(placesAtom);
  const sources = useMemo(() => tripSources(places), [places]);
  const [isOpen, setOpen] = useState(false);
  if (sources.length === 0) return null;

  function choose(chosen?: TripSource) {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <PickerField
        label="Start from"
        icon={ChevronDown}
        value={
          source ? `${source.name} · ${counted(ideaCount, "place")}` : EMPTY
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          holdsList
          title="Start from"
          subtitle="Its unvisited places go on the backup list."
          onClose={() => setOpen(false)}
        >
          <FlashList
            data={sources}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Row
                flush
                icon={Calendar}
                title={EMPTY}
                trailing={null}
                onPress={() => choose()}
              />
            }
            renderItem={({ item }) => (
              <Row
                flush
                icon={item.type === "list" ? ListIcon : Building2}
                title={item.name}
                detail={`${item.countryCode ? countryName(item.countryCode) : item.type === "list" ? "List" : "City"} · ${counted(item.count, "place")}`}
                trailing={null}
                onPress={() => choose(item)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER } });
