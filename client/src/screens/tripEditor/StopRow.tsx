import { StyleSheet, View } from "react-native";
import type { PlannedStop } from "@/domain/trips/plan";
import { formatDuration } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Row from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import { useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import LegRow from "./LegRow";

interface Props {
  entry: PlannedStop;
  onPress: (stopId: string) => void;
}

export default function StopRow({
  entry: { stop, place, arrival },
  onPress,
}: Props) {
  const { hue } = useCategoryLook()(place.categoryId);
  const { colors } = useTheme();
  return (
    <>
      {arrival && <LegRow leg={arrival} />}
      <Row
        title={place.name}
        detail={`Stay ${formatDuration(stop.dwellMinutes * 60)}`}
        onPress={() => onPress(stop.id)}
        leading={
          <View style={[styles.disc, { backgroundColor: hue.ink }]}>
            <Text variant="captionStrong" color={colors.onStrong}>
              {stop.position + 1}
            </Text>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
