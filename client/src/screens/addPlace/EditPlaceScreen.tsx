import { useAtomValue } from "jotai";
import { EMPTY_FORM } from "@/domain/places/form/reducer";
import type { ScreenProps } from "@/navigation/routes";
import { placesByIdAtom } from "@/store/atoms";
import BoxSection from "./BoxSection";
import FormPage from "./FormPage";
import LinkStatus from "./link/LinkStatus";
import { useLink } from "./link/useLink";
import { useBox } from "./useBox";
import { usePlaceForm } from "./usePlaceForm";

export default function EditPlaceScreen({ route }: ScreenProps<"EditPlace">) {
  const { placeId } = route.params;
  const saved = useAtomValue(placesByIdAtom).get(placeId);
  const control = usePlaceForm({ ...EMPTY_FORM, saved });
  const box = useBox(control);
  const { content } = box;
  const link = useLink(
    control,
    content.kind === "link" ? content.text : "",
    undefined,
    false,
  );

  return (
    <FormPage
      title={saved ? "Edit Place" : "This place was deleted"}
      placeId={placeId}
      control={control}
      hidesFields={!saved || content.kind === "words" || link.isPending}
      shared={control.form.link && link.filled}
      onPin={box.setPin}
    >
      {saved && <BoxSection control={control} box={box} />}
      <LinkStatus link={link} isEdited onManual={box.clear} />
    </FormPage>
  );
}
