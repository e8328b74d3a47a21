import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { View } from "react-native";
import { MODE_ICONS } from "@/components/modeIcons";
import {
  describeLeg,
  returnTitle,
  transferTitle,
} from "@/domain/schedule/planWords";
import { keepFiguresWhole } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { COLUMN_GAP, RAIL_WIDTH } from "./columns";
import Rail from "./Rail";
import { legHeight } from "./rowSizes";
import { type LegContent, threadOf } from "./rows";
import TimeCell from "./TimeCell";

export default function LegRow({ kind, leg, arriving }: LegContent) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { show, clock, columns } = useEditor();
  const Glyph = MODE_ICONS[leg.mode];
  const { lead, detail } = describeLeg(leg);
  const isBetweenStops = kind === "leg";
  const isFixed = leg.departureTime !== undefined;
  const isCardTop = kind === "transfer" && leg.freeMinutes === 0;
  return (
    <Touchable
      onPress={() => show({ kind: "leg", leg, arriving })}
      style={[
        styles.row,
        isBetweenStops
          ? { minHeight: legHeight(columns.fontScale) }
          : styles.band,
        isCardTop && styles.top,
      ]}
    >
      <TimeCell
        at={isFixed || !isBetweenStops ? leg.leavesAt : undefined}
        isFixed={isFixed}
        isLate={leg.lateMinutes > 0}
      />
      {isBetweenStops ? (
        <>
          <Rail thread={threadOf(leg)} />
          <Glyph size={14} color={colors.textSecondary} />
        </>
      ) : (
        <View style={styles.lead}>
          <Glyph size={16} color={colors.textSecondary} />
        </View>
      )}
      <View style={isBetweenStops ? styles.shrink : styles.fill}>
        {!isBetweenStops && (
          <Text variant="captionStrong" numberOfLines={2}>
            {kind === "transfer" ? transferTitle(leg) : returnTitle(leg)}
          </Text>
        )}
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={isBetweenStops ? 2 : undefined}
        >
          <Text variant="captionStrong" tone={leg.label ? "main" : "secondary"}>
            {lead}
          </Text>{" "}
          · {keepFiguresWhole(detail)}
          {kind === "return" &&
            ` · arrives\u00a0${clock.formatTime(leg.arrivesAt)}`}
        </Text>
      </View>
      <ChevronsUpDown size={14} color={colors.outline} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: COLUMN_GAP,
    paddingRight: space.lg,
  },
  band: { backgroundColor: colors.field, paddingVertical: space.xs },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lead: { width: RAIL_WIDTH, alignItems: "center" },
  shrink: { flexShrink: 1 },
  fill: { flex: 1 },
}));
