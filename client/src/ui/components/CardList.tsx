import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, space } from "@/ui/tokens/spacing";

interface Props<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A screen's body of cards, of which only those in view are drawn. */
export default function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  empty,
}: Props<Item>) {
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const inset = (card?: ReactElement) =>
    card && <View style={styles.cell}>{card}</View>;
  return (
    <FlashList
      data={items}
      extraData={renderCard}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={inset(header)}
      ListEmptyComponent={inset(empty)}
      renderItem={({ item }) => inset(renderCard(item)) ?? null}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: GUTTER,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
