import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { View } from "react-native";
import { counted } from "@/domain/wording";
import { useProposals } from "@/hooks/useProposals";
import IconTile from "@/ui/components/IconTile";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

export default function SuggestionsRow() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { ink, tint } = useTheme().colors.hues.idea;
  const count = useProposals()?.length;
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate("Suggestions")}
    >
      <IconTile icon={Lightbulb} hue={{ ink: tint, tint: ink }} />
      <View style={styles.words}>
        <Text variant="subheading" tone="idea">
          Suggestions
        </Text>
        <Text variant="meta">
          {count ? counted(count, "trip idea") : "Trip ideas"} from your places
        </Text>
      </View>
      <ChevronRight size={18} color={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.hues.idea.tint,
  },
  words: { flex: 1 },
}));
