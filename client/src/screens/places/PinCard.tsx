import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import OpenPlaceButton from "@/components/OpenPlaceButton";
import PlaceMarks from "@/components/PlaceMarks";
import PlaceSummary from "@/components/PlaceSummary";
import type { Place } from "@/domain/places/schema";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

/** The map's scale and credit stay in sight below the card. */
const MAP_CREDIT_HEIGHT = 40;

interface Props {
  place: Place;
  onClose: () => void;
}

export default function PinCard({ place, onClose }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <BottomSheet
      detached
      enablePanDownToClose
      accessible={false}
      accessibilityRole={null}
      bottomInset={MAP_CREDIT_HEIGHT}
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetView>
        <View style={styles.card}>
          <View style={styles.row}>
            <PlaceSummary place={place} />
            <PlaceMarks place={place} />
          </View>
          <ButtonRow>
            <OpenPlaceButton place={place} />
            <Button
              label="Details"
              tone="strong"
              size="medium"
              onPress={() =>
                navigation.navigate("PlaceDetail", { placeId: place.id })
              }
            />
          </ButtonRow>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    marginHorizontal: space.lg,
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: "row", alignItems: "center" },
}));
