import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import House from "lucide-react-native/icons/house";
import { StyleSheet, View } from "react-native";
import { editTrip } from "@/domain/trips/changes";
import Button from "@/ui/components/Button";
import Switch from "@/ui/components/Switch";
import { space } from "@/ui/tokens/spacing";
import { useEditor } from "./editor";

export default function RoundTripBar() {
  const { plan, columns, edit, show } = useEditor();
  const { trip, home, days } = plan;

  function toggle(isRoundTrip: boolean) {
    edit(
      editTrip(trip.id, { isRoundTrip }),
      `Round trip is ${isRoundTrip ? "on" : "off"}`,
    );
    if (isRoundTrip && !trip.homePlaceId) show({ kind: "home" });
  }

  return (
    <View style={[styles.bar, { paddingHorizontal: columns.margin }]}>
      <View style={styles.row}>
        <Switch
          showsLabel
          label="Round trip"
          isOn={trip.isRoundTrip}
          onChange={toggle}
        />
        <Button
          label="Open whole trip"
          icon={ArrowUpRight}
          tone="link"
          size="medium"
          disabled={days.every(day => day.stops.length === 0)}
          onPress={() => show({ kind: "route" })}
        />
      </View>
      {trip.isRoundTrip && (
        <Button
          label={home ? `Home: ${home.name}` : "Choose a home"}
          icon={House}
          tone={home ? "quiet" : "link"}
          size="medium"
          style={styles.home}
          onPress={() => show({ kind: "home" })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  home: { justifyContent: "flex-start" },
});
