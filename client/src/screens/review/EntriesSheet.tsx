import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import type { Entry } from "@/domain/exchange/entries";
import { type PlacedRow, titleOfRow } from "@/domain/exchange/placedRow";
import { countryName } from "@/domain/places/countries";
import { cutText } from "@/domain/wording";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import { GUTTER } from "@/ui/tokens/spacing";

const MOST_DETAIL = 140;

function describeRow(row: PlacedRow) {
  const { best, city, countryCode, address, note, name } = row;
  const matched = best?.kind !== "address" && best?.name !== name && best?.name;
  const town = [city, countryCode && countryName(countryCode)].filter(Boolean);
  const parts = [matched, town.join(", ") || address, note?.split("\n", 1)[0]];
  return cutText(parts.filter(Boolean).join(" · "), MOST_DETAIL);
}

interface Props {
  title: string;
  entries: readonly Entry[];
  onClose: () => void;
}

export default function EntriesSheet({ title, entries, onClose }: Props) {
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <FlashList
        data={entries}
        tabIndex={0}
        contentContainerStyle={styles.list}
        renderItem={({ item: { rows } }) =>
          rows[0] ? (
            <Row
              flush
              title={titleOfRow(rows[0])}
              detail={describeRow(rows[0])}
            />
          ) : null
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER } });
