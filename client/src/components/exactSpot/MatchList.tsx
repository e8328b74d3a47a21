import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { StyleSheet, View } from "react-native";
import { letterAt } from "@/components/map/MiniMap";
import { isSamePoint } from "@/domain/places/form/finding";
import { formatDistance } from "@/domain/wording";
import Card from "@/ui/components/Card";
import ChoiceRow from "@/ui/components/ChoiceRow";
import Disc from "@/ui/components/Disc";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  matches: readonly GeocodeHit[];
  /** Where the link said to look. */
  hint?: LatLng;
  pin?: LatLng;
  onChoose: (hit: GeocodeHit) => void;
  /** Given while one is chosen. */
  onTakeBack?: () => void;
}

export default function MatchList({
  matches,
  hint,
  pin,
  onChoose,
  onTakeBack,
}: Props) {
  return (
    <View style={styles.list}>
      <Text variant="label">Is it one of these?</Text>
      <Card flush role="radiogroup" aria-label="Matches">
        {matches.map((hit, index) => (
          <ChoiceRow
            key={index}
            leading={<Disc label={letterAt(index)} />}
            title={hit.name}
            detail={[
              hit.address,
              hint &&
                !isSamePoint(hint, hit) &&
                formatDistance(distanceMeters(hint, hit)),
            ]
              .filter(Boolean)
              .join(" · ")}
            isOn={isSamePoint(hit, pin)}
            onPress={() =>
              onTakeBack && isSamePoint(hit, pin) ? onTakeBack() : onChoose(hit)
            }
          />
        ))}
        {onTakeBack && (
          <ChoiceRow title="None of these" isOn={false} onPress={onTakeBack} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
