import { useAtomValue, useSetAtom } from "jotai";
import { formatCount } from "@/domain/wording";
import Button from "@/ui/components/Button";
import PageHeader from "@/ui/components/PageHeader";
import { shownPlacesAtom } from "./filters";
import { pickedIdsAtom } from "./selection";

interface Props {
  count: number;
  onDone: () => void;
}

export default function SelectionHeader({ count, onDone }: Props) {
  const shown = useAtomValue(shownPlacesAtom);
  const setPicked = useSetAtom(pickedIdsAtom);
  const isAll = count > 0 && count === shown.length;
  return (
    <PageHeader title={`${formatCount(count)} selected`}>
      <Button
        label={isAll ? "Select none" : "Select all"}
        tone="link"
        size="medium"
        onPress={() => setPicked(isAll ? [] : shown.map(place => place.id))}
      />
      <Button label="Done" tone="neutral" size="pill" onPress={onDone} />
    </PageHeader>
  );
}
