import ListChecks from "lucide-react-native/icons/list-checks";
import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import ImportStatus from "@/components/importing/ImportStatus";
import { useImport } from "@/components/importing/useImport";
import Button from "@/ui/components/Button";

interface Props {
  text: string;
}

/** The review opens as soon as a list is pasted, and again on request after an edit. */
export default function PastedList({ text }: Props) {
  const importing = useImport();
  function review() {
    Keyboard.dismiss();
    void importing.start(text);
  }
  const reviewAtOnce = useEffectEvent(review);
  useEffect(() => reviewAtOnce(), []);
  return (
    <>
      {!importing.isBusy && (
        <Button label="Review this list" icon={ListChecks} onPress={review} />
      )}
      <ImportStatus of={importing} />
    </>
  );
}
