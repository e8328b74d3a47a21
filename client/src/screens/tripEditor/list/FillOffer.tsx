import { StyleSheet, View } from "react-native";
import { counted } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import { space } from "@/ui/tokens/spacing";

/** Fill days, above a trip whose ideas lie out of sight below its empty days. */
export default function FillOffer() {
  const { plan, fill, busyWith } = useEditor();
  return (
    <View style={styles.frame}>
      <Banner
        isQuiet
        hue="accent"
        title={`${counted(plan.backup.length, "idea")} on the backup list`}
        trailing={
          <Button
            label="Fill the days"
            size="small"
            isBusy={busyWith === "fill"}
            onPress={fill}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingTop: space.lg } });
