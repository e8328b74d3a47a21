import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import NewResults from "@/components/finder/NewResults";
import PinButtons from "@/components/finder/PinButtons";
import type { Results } from "@/components/finder/useResults";
import { BUILT_IN } from "@/domain/categories/builtIn";
import type { BoxText } from "@/domain/places/boxText";
import type { StackParams } from "@/navigation/routes";
import Button from "@/ui/components/Button";
import { space } from "@/ui/tokens/spacing";

interface Props {
  text: string;
  content: BoxText;
  results: Results;
  hasSavedMatch: boolean;
  isTicked?: (hit: GeocodeHit) => boolean | undefined;
  onChoose: (hit: GeocodeHit) => void;
  onOpenForm: (params: StackParams["AddPlace"]) => void;
}

/** Under the saved places: the ways to one that is not saved yet. */
export default function NewPlaces({
  text,
  content,
  onOpenForm,
  ...results
}: Props) {
  return (
    <View style={styles.section}>
      {content.kind === "words" && <NewResults {...results} />}
      {(content.kind === "link" || content.kind === "coordinates") && (
        <Button
          label={
            content.kind === "link" ? "Add this link's place" : "Add this point"
          }
          icon={MapPin}
          onPress={() => onOpenForm({ text })}
        />
      )}
      <PinButtons
        categoryId={BUILT_IN.other.id}
        onPin={({ lat, lng }) =>
          onOpenForm({
            lat,
            lng,
            ...(content.kind === "words" && { name: content.words }),
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { padding: space.lg, gap: space.lg },
});
