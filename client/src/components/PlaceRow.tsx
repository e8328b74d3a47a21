import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Place } from "@/domain/places/schema";
import Touchable from "@/ui/components/Touchable";
import { space } from "@/ui/tokens/spacing";
import Mark from "./Mark";
import PlaceMarks from "./PlaceMarks";
import PlaceSummary from "./PlaceSummary";

export const PLACE_TEXT_INSET = 72;

interface Props {
  place: Place;
  remark?: string;
  /** Set only while places are being selected. */
  isSelected?: boolean;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
}

export default memo(function PlaceRow({
  place,
  remark,
  isSelected,
  onPress,
  onLongPress,
}: Props) {
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => onPress(place.id)}
        onLongPress={onLongPress && (() => onLongPress(place.id))}
        style={styles.target}
      >
        <PlaceSummary place={place} remark={remark} />
      </Touchable>
      {isSelected === undefined ? (
        <PlaceMarks place={place} />
      ) : (
        <Mark
          shape={isSelected ? "check" : "ring"}
          label={`Select ${place.name}`}
          isOn={isSelected}
          onChange={() => onPress(place.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  target: {
    flex: 1,
    flexDirection: "row",
    paddingLeft: space.lg,
    paddingVertical: space.lg - 2,
  },
});
