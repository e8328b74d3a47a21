import { View } from "react-native";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

const CREDIT = "© OpenStreetMap";
const COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

interface Props {
  lacksStreets?: boolean;
  needsCredit?: boolean;
  /** A still map takes no taps, so its credit is no link. */
  isStill?: boolean;
}

/** Credits the streets, or says why the map is blank. */
export default function StreetsLine({
  lacksStreets,
  needsCredit,
  isStill,
}: Props) {
  const styles = useStyles();
  if (!lacksStreets && !needsCredit) return null;
  const link = (
    <a href={COPYRIGHT_URL} target="_blank" rel="noreferrer" style={LINK}>
      {CREDIT}
    </a>
  );
  return (
    <View style={[styles.line, isStill ? styles.atTop : styles.atFoot]}>
      <Text
        variant="caption"
        tone="secondary"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {lacksStreets && "No street map here"}
        {lacksStreets && needsCredit && " · "}
        {needsCredit && (isStill ? CREDIT : link)}
      </Text>
    </View>
  );
}

const LINK = { color: "inherit" };

const useStyles = themedStyles(({ colors }) => ({
  // A still map's buttons lie at its foot.
  atTop: { top: space.sm },
  atFoot: { bottom: space.sm },
  line: {
    position: "absolute",
    right: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
