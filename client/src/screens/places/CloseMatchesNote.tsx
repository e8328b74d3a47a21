import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";
import Banner from "@/ui/components/Banner";
import { GUTTER, space } from "@/ui/tokens/spacing";
import { isCloseMatchAtom } from "./filters";

export default function CloseMatchesNote() {
  if (!useAtomValue(isCloseMatchAtom)) return null;
  return (
    <View style={styles.note}>
      <Banner
        hue="neutral"
        title="Close matches"
        message="No place has every word as you typed it."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: GUTTER, marginTop: space.xs },
});
