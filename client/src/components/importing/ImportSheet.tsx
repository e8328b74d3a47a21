import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { type ImportChoice, importBackup } from "@/actions/importBackup";
import { planMerge } from "@/domain/backup/merge";
import { describeHoldings, previewImport } from "@/domain/backup/preview";
import type { Data } from "@/domain/data/data";
import { counted } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
import { afterDrawing } from "@/services/jobs/runJob";
import { dataAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import ImportChoiceCard from "./ImportChoiceCard";

const NOTICES = {
  merge: "Merged the file into your data",
  replace: "Replaced your data with the file",
};

interface Props {
  name: string;
  file: Data;
  unreadableCount?: number;
  onClose: () => void;
}

export default function ImportSheet({
  name,
  file,
  unreadableCount,
  onClose,
}: Props) {
  const bringIn = useAction({ importBackup });
  const latest = useAtomValue(dataAtom);
  // The previews hold still once a choice is being carried out.
  const [chosen, setChosen] = useState<{
    choice: ImportChoice;
    device: Data;
  }>();
  const device = chosen?.device ?? latest;
  const merging = useMemo(() => {
    const { before, after } = planMerge(device, file);
    return previewImport(before, after);
  }, [device, file]);
  const replacing = useMemo(() => previewImport(device, file), [device, file]);

  const buttonFor = (choice: ImportChoice) => ({
    isBusy: chosen?.choice === choice,
    disabled: chosen && chosen.choice !== choice,
    async onPress() {
      setChosen({ choice, device });
      await afterDrawing();
      const result = await bringIn(file, choice);
      onClose();
      announceCommit(result, { notice: NOTICES[choice] });
    },
  });

  return (
    <Sheet
      title="Import file"
      subtitle={name}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Replace" tone="danger" {...buttonFor("replace")} />
          <Button label="Merge" {...buttonFor("merge")} />
        </ButtonRow>
      }
    >
      <Text>
        This file holds{" "}
        {describeHoldings(file) || "no places, trips or templates"}.
      </Text>
      {unreadableCount ? (
        <Text tone="caution">
          It was saved from damaged storage. Of{" "}
          {counted(unreadableCount, "entry", "entries")}, all or part can't be
          read and is left out.
        </Text>
      ) : null}
      <ImportChoiceCard
        title="Keeping both"
        explanation="Merge takes the newer edit of each thing. Stops that only the older plan has go to the backup list."
        preview={merging}
      />
      <ImportChoiceCard
        title="Keeping only the file"
        explanation="Replace also takes the file's planning settings."
        preview={replacing}
      />
    </Sheet>
  );
}
