import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useAtomValue } from "jotai";
import { saveResults } from "@/actions/saveResults";
import { describeHit, savedAs } from "@/domain/places/results";
import { useAction } from "@/hooks/useAction";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Sheet from "@/ui/components/Sheet";
import { showToast } from "@/ui/toast";

interface Props {
  sight: GeocodeHit;
  onClose: () => void;
}

/** Offers to save a sight whose label was tapped on the map. */
export default function SightSheet({ sight, onClose }: Props) {
  const save = useAction({ saveResults });
  const isSaved = savedAs(useAtomValue(placesAtom), sight) !== undefined;

  function saveSight() {
    const result = save([{ hit: sight }]);
    onClose();
    showToast(result.ok ? `Saved ${sight.name}` : result.reason);
  }

  return (
    <Sheet title={sight.name} subtitle={describeHit(sight)} onClose={onClose}>
      <Button
        label={isSaved ? "Already saved" : "Save"}
        disabled={isSaved}
        onPress={saveSight}
      />
    </Sheet>
  );
}
