import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import {
  countChanges,
  mergeData,
  overtakenTrips,
  replaceData,
} from "@/domain/backup/combine";
import type { Data } from "@/domain/data/data";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { afterDrawing } from "@/services/jobs/runJob";
import { dataAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";

const NOUNS = [
  ["places", "place"],
  ["trips", "trip"],
  ["tripStops", "stop"],
  ["packingTemplates", "template"],
  ["packingItems", "packing item"],
  ["categories", "category", "categories"],
  ["keptLinks", "kept link"],
] as const;
const VERBS = [
  ["added", "Adds"],
  ["updated", "Updates"],
  ["removed", "Removes"],
] as const;

const listCounts = (count: (index: number) => number) =>
  NOUNS.flatMap(([, noun, plural], index) =>
    count(index) > 0 ? counted(count(index), noun, plural) : [],
  ).join(", ");

function describe(before: Data, after: Data): string {
  const changes = NOUNS.map(([name]) =>
    countChanges(before[name], after[name]),
  );
  const sentences = VERBS.flatMap(([kind, verb]) => {
    const counts = listCounts(index => changes[index]?.[kind] ?? 0);
    return counts ? `${verb} ${counts}.` : [];
  });
  return (
    sentences.join(" ") || "Adds and removes no places, trips or templates."
  );
}

interface Props {
  name: string;
  file: Data;
  onClose: () => void;
}

export default function ImportSheet({ name, file, onClose }: Props) {
  const commit = useCommit();
  const device = useAtomValue(dataAtom);
  const merging = useMemo(
    () => describe(device, mergeData(device, file)),
    [device, file],
  );
  const replacing = useMemo(() => describe(device, file), [device, file]);
  const overtaken = overtakenTrips(device, file).map(trip => trip.name);
  const holdings = listCounts(
    index => file[NOUNS[index]?.[0] ?? "places"].length,
  );

  const [busyWith, setBusyWith] = useState<string>();

  const choice = (
    label: string,
    combine: typeof mergeData,
    notice: string,
  ) => ({
    label,
    isBusy: busyWith === label,
    disabled: busyWith !== undefined && busyWith !== label,
    async onPress() {
      setBusyWith(label);
      await afterDrawing();
      onClose();
      commit(data => combine(data, file), { notice, keepsTimestamps: true });
    },
  });

  return (
    <Sheet title="Import file" subtitle={name} onClose={onClose}>
      <Text>
        This file holds {holdings || "no places, trips or templates"}.
      </Text>
      <Card>
        <Text tone="secondary">
          Keeps both, with the newer copy of each record.
        </Text>
        <Text>{merging}</Text>
        {overtaken.length > 0 && (
          <Text tone="caution">
            The file's plan replaces yours for: {overtaken.join(", ")}. Stops
            that only you have go to the backup list.
          </Text>
        )}
        <Button
          {...choice("Merge", mergeData, "Merged the file into your data")}
        />
      </Card>
      <Card>
        <Text tone="secondary">
          Keeps only the file, with its travel mode and hour limit.
        </Text>
        <Text>{replacing}</Text>
        <Button
          tone="danger"
          {...choice(
            "Replace",
            replaceData,
            "Replaced your data with the file",
          )}
        />
      </Card>
    </Sheet>
  );
}
