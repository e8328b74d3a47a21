import { StyleSheet, View } from "react-native";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import { space } from "@/ui/tokens/spacing";
import ImportSheet from "./ImportSheet";
import Progress from "./Progress";
import type { Import } from "./useImport";

interface Props {
  of: Import;
}

/** An import's progress, its refusal, or the choice that our own export asks for. */
export default function ImportStatus({
  of: { percent, outcome, dismiss },
}: Props) {
  if (percent !== undefined)
    return (
      <View style={styles.row}>
        <Progress label="Reading" percent={percent} />
        <Button
          label="Cancel"
          spokenLabel="Cancel reading"
          tone="neutral"
          size="medium"
          onPress={dismiss}
        />
      </View>
    );
  if (outcome?.type === "refused")
    return (
      <Banner
        hue="danger"
        title="Nothing was imported"
        message={outcome.reason}
      />
    );
  return outcome?.type === "backup" ? (
    <ImportSheet
      name={outcome.name}
      file={outcome.data}
      unreadableCount={outcome.unreadableCount}
      onClose={dismiss}
    />
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
});
