import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useRef } from "react";
import { FlatList, View } from "react-native";
import type { PlannedDay } from "@/domain/schedule/plan";
import { dayWarnings } from "@/domain/schedule/warnings";
import { formatDay, listName } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { useControlTone } from "@/ui/components/controlTones";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";
import { useEditor } from "./editor";

const CELL_WIDTH = 68;

interface Props {
  inView: number | null;
  onJump: (list: number | null) => void;
}

export default function DayStrip({ inView, onJump }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const chosen = useControlTone("primary");
  const { plan, limitHours, today } = useEditor();
  const { width, fontScale, mostLineScale, margin } = useTextRoom();
  const strip = useRef<FlatList<PlannedDay>>(null);
  const count = plan.days.length;
  const least = CELL_WIDTH * Math.min(fontScale, mostLineScale);
  const room = width - 2 * margin - least - space.sm;
  const cellWidth = Math.max(least, room / Math.max(3, count));
  const shown = Math.min(inView ?? count, count - 1);

  useEffect(
    () =>
      strip.current?.scrollToOffset({
        offset: Math.max(0, (shown + 0.5) * cellWidth - room / 2),
        animated: false,
      }),
    [shown, cellWidth, room],
  );

  function cell(day: PlannedDay | undefined) {
    const list = day?.dayIndex ?? null;
    const isOn = list === inView;
    const isOver = day && dayWarnings(day, limitHours).length > 0;
    const date =
      day &&
      (list === today ? "Today" : formatDay(plan.trip, day.dayIndex, "EEE d"));
    const above =
      date ??
      (day
        ? counted(day.stops.length, "stop")
        : counted(plan.backup.length, "idea"));
    const name = day ? listName(list) : "Backup";
    return (
      <Touchable
        shrinks
        aria-label={`${above} ${name}${isOver ? ", has a warning" : ""}`}
        aria-current={isOn}
        accessibilityState={{ selected: isOn }}
        onPress={() => onJump(list)}
        style={[
          styles.cell,
          { width: day ? cellWidth : least },
          isOn && chosen.fill,
        ]}
      >
        <Text
          variant="caption"
          tone="secondary"
          color={isOn ? chosen.ink : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={mostLineScale}
        >
          {above}
        </Text>
        <View style={styles.name}>
          <Text
            variant="bodyStrong"
            color={isOn ? chosen.ink : undefined}
            maxFontSizeMultiplier={mostLineScale}
          >
            {name}
          </Text>
          {isOver && (
            <TriangleAlert
              size={13}
              color={isOn ? chosen.ink : colors.hues.danger.ink}
            />
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.strip, { paddingHorizontal: margin }]}>
      <FlatList
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={plan.days}
        extraData={cell}
        keyExtractor={day => String(day.dayIndex)}
        initialNumToRender={5}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          length: cellWidth,
          offset: index * cellWidth,
        })}
        renderItem={({ item }) => cell(item)}
      />
      <View style={styles.rule} />
      {cell(undefined)}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.page,
  },
  cell: {
    minHeight: 48,
    marginBottom: space.md,
    alignItems: "center",
    borderRadius: radius.small,
  },
  name: { flexDirection: "row", alignItems: "center", gap: 3 },
  rule: {
    width: 1,
    height: 28,
    margin: 3,
    marginTop: 10,
    backgroundColor: colors.divider,
  },
}));
