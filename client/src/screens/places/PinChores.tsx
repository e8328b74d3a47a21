import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Crosshair from "lucide-react-native/icons/crosshair";
import Link from "lucide-react-native/icons/link";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { StyleSheet, View } from "react-native";
import { counted, formatCount } from "@/domain/wording";
import {
  approximateCountAtom,
  readyCountAtom,
  waitingLinksAtom,
} from "@/store/sharedPlaces";
import Chip from "@/ui/components/Chip";
import ChipRow from "@/ui/components/ChipRow";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";

/** The ways to the places that lack a pin, and to those whose pin is in doubt. */
export default function PinChores() {
  const navigation = useNavigation();
  const { ink } = useTheme().colors.hues.caution;
  const waiting = useAtomValue(waitingLinksAtom).length;
  const approximate = useAtomValue(approximateCountAtom);
  const ready = useAtomValue(readyCountAtom);
  if (waiting + approximate === 0) return null;
  return (
    <View style={styles.row}>
      <ChipRow>
        {ready > 0 && (
          <Chip
            role="button"
            isOn={false}
            icon={Link}
            label={`${counted(ready, "link is", "links are")} ready`}
            onPress={() => navigation.navigate("Waiting")}
          />
        )}
        {waiting > 0 && (
          <Chip
            role="button"
            isOn={false}
            icon={MapPinOff}
            iconColor={ink}
            label={`${formatCount(waiting)} ${waiting === 1 ? "needs" : "need"} a pin`}
            onPress={() => navigation.navigate("Waiting")}
          />
        )}
        {approximate > 0 && (
          <Chip
            role="button"
            isOn={false}
            icon={Crosshair}
            iconColor={ink}
            label={`Check pins · ${formatCount(approximate)}`}
            onPress={() => navigation.navigate("CheckPins")}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -space.sm, marginBottom: space.xs },
});
