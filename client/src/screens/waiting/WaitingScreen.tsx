import { foldText, wordsOf } from "@saved-places/common/fold";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { oncePer } from "@/domain/places/oncePer";
import type { KeptLink } from "@/domain/shares/schema";
import { counted } from "@/domain/wording";
import type { ScreenProps } from "@/navigation/routes";
import { retriedLinksAtom, waitingLinksAtom } from "@/store/sharedPlaces";
import Button from "@/ui/components/Button";
import Divider from "@/ui/components/Divider";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";
import SearchBox from "@/ui/components/SearchBox";
import { GUTTER, space } from "@/ui/tokens/spacing";
import WaitingRow from "./WaitingRow";

const MOST_WITHOUT_SEARCH = 10;

const searchTextOf = oncePer(({ name, text, note, lists = [] }: KeptLink) =>
  foldText([name, text, note, ...lists].join(" ")),
);

export default function WaitingScreen({ navigation }: ScreenProps<"Waiting">) {
  const links = useAtomValue(waitingLinksAtom);
  const retried = useAtomValue(retriedLinksAtom);
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const shown = useMemo(() => {
    const words = wordsOf(query);
    return links.filter(link =>
      words.every(word => searchTextOf(link).includes(word)),
    );
  }, [links, query]);

  return (
    <Page>
      <PageHeader
        title="Need a pin"
        subtitle={
          links.length > 0
            ? `${counted(links.length, "place")} waiting`
            : undefined
        }
        onBack={navigation.goBack}
      />
      {links.length === 0 ? (
        <PageBody>
          <EmptyState
            icon={CircleCheck}
            title="Nothing is waiting"
            message="Whatever has no position yet is kept here."
          >
            <Button label="Back to Places" onPress={navigation.goBack} />
          </EmptyState>
        </PageBody>
      ) : (
        <View style={[styles.body, { paddingBottom: bottom + space.md }]}>
          {(links.length > MOST_WITHOUT_SEARCH || query !== "") && (
            <SearchBox
              label="Search waiting places"
              placeholder="Search name, list or note"
              value={query}
              onChangeText={setQuery}
            />
          )}
          <View style={styles.list}>
            <FlashList
              data={shown}
              extraData={retried}
              keyExtractor={link => link.id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              ItemSeparatorComponent={Separator}
              ListEmptyComponent={
                <Row
                  title="No waiting place matches"
                  detail="Try fewer words."
                />
              }
              renderItem={({ item }) => (
                <WaitingRow link={item} found={retried.get(item.id)} />
              )}
            />
          </View>
        </View>
      )}
    </Page>
  );
}

const Separator = () => <Divider inset={space.lg} />;

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: GUTTER, gap: space.md },
  list: { flex: 1, marginHorizontal: -space.lg },
});
