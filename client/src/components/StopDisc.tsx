import Bed from "lucide-react-native/icons/bed";
import Check from "lucide-react-native/icons/check";
import House from "lucide-react-native/icons/house";
import { StyleSheet, View } from "react-native";
import type { PlannedStop } from "@/domain/schedule/plan";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Disc from "@/ui/components/Disc";
import { useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";

interface Props {
  /** Absent for home. */
  entry?: PlannedStop;
  /** In place of the stop's own number. */
  number?: number;
}

/** A stop's number in its category's colour, or a tick, a bed or a house. */
export default function StopDisc({ entry, number }: Props) {
  const { colors } = useTheme();
  const lookOf = useCategoryLook();
  const isDone = entry?.stop.doneAt !== undefined;
  const color = entry ? lookOf(entry.place.categoryId).hue.ink : colors.strong;
  if (entry && !isDone && !entry.stop.isOvernight)
    return <Disc label={number ?? entry.stop.position + 1} color={color} />;
  const Glyph = isDone ? Check : entry ? Bed : House;
  return (
    <View
      style={[styles.disc, { backgroundColor: isDone ? colors.track : color }]}
    >
      <Glyph
        size={15}
        color={isDone ? colors.textSecondary : colors.onStrong}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
