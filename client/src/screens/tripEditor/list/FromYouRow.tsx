import { distanceMeters } from "@saved-places/common/geo";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { StyleSheet, View } from "react-native";
import { defaultLegMode, legBy } from "@/domain/schedule/legs";
import type { PlannedDay } from "@/domain/schedule/plan";
import { MODE_NAMES } from "@/domain/schedule/planWords";
import { formatDuration } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import { COLUMN_GAP, RAIL_WIDTH } from "./columns";
import TimeCell from "./TimeCell";

interface Props {
  day: PlannedDay;
}

/** The way to the day's next stop, worked out on the device. */
export default function FromYouRow({ day: { stops, dayIndex } }: Props) {
  const { colors } = useTheme();
  const { plan, position, locate } = useEditor();
  const place = (stops.find(each => !each.stop.doneAt) ?? stops.at(-1))?.place;

  function describeWayFromYou() {
    if (!position || !place) return "Show the time from you";
    const mode = defaultLegMode(
      plan.trip,
      distanceMeters(position, place),
      true,
    );
    const { seconds } = legBy(mode, { ...place, ...position }, place);
    return `${MODE_NAMES[mode]} ≈ ${formatDuration(seconds)} from you to ${place.name}`;
  }

  return (
    <Touchable onPress={() => locate(dayIndex)} style={styles.row}>
      <TimeCell />
      <View style={styles.lead}>
        <LocateFixed size={16} color={colors.hues.accent.ink} />
      </View>
      <Text
        variant="captionStrong"
        tone="accent"
        numberOfLines={2}
        style={styles.words}
      >
        {describeWayFromYou()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: COLUMN_GAP,
    paddingRight: space.lg,
  },
  lead: { width: RAIL_WIDTH, alignItems: "center" },
  words: { flex: 1 },
});
