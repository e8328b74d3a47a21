import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { removeKeptLink, titleOfKeptLink } from "@/domain/shares/keptLinks";
import type { KeptLink } from "@/domain/shares/schema";
import type { SharedPlace } from "@/domain/shares/sharedPlace";
import { cutText } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import IconButton from "@/ui/components/IconButton";
import Row from "@/ui/components/Row";
import { space } from "@/ui/tokens/spacing";

const LINE_LENGTH = 80;

function describeTry(found?: SharedPlace) {
  if (!found) return undefined;
  if (!found.failure) return "Ready to review";
  return found.requestFailure
    ? "Will be tried again"
    : "Couldn't read this link";
}

interface Props {
  link: KeptLink;
  /** What the last try in the background learned. */
  found?: SharedPlace;
}

export default function WaitingRow({ link, found }: Props) {
  const navigation = useNavigation();
  const commit = useCommit();
  const title = cutText(
    link.name ?? found?.name ?? titleOfKeptLink(link),
    LINE_LENGTH,
  );
  const detail = [
    describeTry(found),
    link.lists?.join(", "),
    link.note?.split("\n", 1)[0],
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Row
          title={title}
          detail={cutText(detail, LINE_LENGTH) || undefined}
          trailing={null}
          onPress={() =>
            navigation.navigate("AddPlace", { keptLinkId: link.id })
          }
        />
      </View>
      <IconButton
        icon={Trash}
        tone="quiet"
        label={`Remove ${title}`}
        onPress={() =>
          commit(removeKeptLink(link.id), { notice: `Removed ${title}` })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.sm },
  fill: { flex: 1 },
});
