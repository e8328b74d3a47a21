import { atom, useSetAtom } from "jotai";
import Droplet from "lucide-react-native/icons/droplet";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { waterAdvice } from "@/domain/schedule/water";
import { useEditor } from "@/screens/tripEditor/editor";
import Banner from "@/ui/components/Banner";
import IconButton from "@/ui/components/IconButton";
import { space } from "@/ui/tokens/spacing";

/** The trips whose advice was closed. It returns when the app next starts. */
export const closedAdviceAtom = atom<readonly string[]>([]);

export default function WaterBanner() {
  const { plan } = useEditor();
  const setClosed = useSetAtom(closedAdviceAtom);
  return (
    <View style={styles.frame}>
      <Banner
        isQuiet
        hue="water"
        icon={Droplet}
        title={waterAdvice(plan) ?? ""}
        trailing={
          <IconButton
            icon={X}
            tone="quiet"
            label="Hide the water tip"
            style={styles.close}
            onPress={() => setClosed(ids => [...ids, plan.trip.id])}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: space.lg },
  close: { marginHorizontal: -space.sm, marginVertical: -space.xs },
});
