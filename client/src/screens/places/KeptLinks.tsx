import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Clock from "lucide-react-native/icons/clock";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { removeKeptLink } from "@/domain/shares/keptLinks";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { retriedLinksAtom, waitingLinksAtom } from "@/store/sharedPlaces";
import Card from "@/ui/components/Card";
import IconButton from "@/ui/components/IconButton";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import { GUTTER, space } from "@/ui/tokens/spacing";

const TITLE_LENGTH = 80;

export default function KeptLinks() {
  const navigation = useNavigation();
  const commit = useCommit();
  const links = useAtomValue(waitingLinksAtom);
  const retried = useAtomValue(retriedLinksAtom);
  const [isOpen, setOpen] = useState(false);
  if (links.length === 0) return null;
  const ready = links.filter(({ text }) => retried.has(text)).length;
  return (
    <Card flush style={styles.card}>
      <Row
        icon={Clock}
        title={counted(links.length, "kept link")}
        detail={
          ready > 0
            ? `${ready} ready to review`
            : "Tried again when you are online"
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Kept links"
          subtitle="None is saved until you review it."
          onClose={() => setOpen(false)}
        >
          <View>
            {links.map(({ id, text }) => {
              const found = retried.get(text);
              const title = (found?.name ?? text.split("\n", 1).join()).slice(
                0,
                TITLE_LENGTH,
              );
              return (
                <View key={id} style={styles.row}>
                  <View style={styles.fill}>
                    <Row
                      flush
                      title={title}
                      trailing={null}
                      detail={
                        found &&
                        (found.failure
                          ? "Couldn't read this link"
                          : "Ready to review")
                      }
                      onPress={() => {
                        setOpen(false);
                        navigation.navigate("AddPlace", { keptLinkId: id });
                      }}
                    />
                  </View>
                  <IconButton
                    icon={Trash}
                    tone="quiet"
                    label={`Delete ${title}`}
                    onPress={() => {
                      setOpen(false);
                      commit(removeKeptLink(id), { notice: "Link deleted" });
                    }}
                  />
                </View>
              );
            })}
          </View>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: space.md },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
