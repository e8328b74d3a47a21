import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Crosshair from "lucide-react-native/icons/crosshair";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { StyleSheet } from "react-native";
import { formatCount } from "@/domain/wording";
import { approximateCountAtom, waitingLinksAtom } from "@/store/sharedPlaces";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Row from "@/ui/components/Row";
import { GUTTER, space } from "@/ui/tokens/spacing";

/** The ways to the places that lack a pin, and to those whose pin is in doubt. */
export default function PinChores() {
  const navigation = useNavigation();
  const waiting = useAtomValue(waitingLinksAtom).length;
  const approximate = useAtomValue(approximateCountAtom);
  if (waiting + approximate === 0) return null;
  return (
    <Card flush style={styles.card}>
      {waiting > 0 && (
        <Row
          icon={MapPinOff}
          title={`${formatCount(waiting)} ${waiting === 1 ? "needs" : "need"} a pin`}
          onPress={() => navigation.navigate("Waiting")}
        />
      )}
      {waiting > 0 && approximate > 0 && <Divider />}
      {approximate > 0 && (
        <Row
          icon={Crosshair}
          title="Check pins"
          detail={`${formatCount(approximate)} approximate`}
          onPress={() => navigation.navigate("CheckPins")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: space.md },
});
