import { useState } from "react";
import type { ImportPreview } from "@/domain/backup/preview";
import { formatCount } from "@/domain/wording";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Text from "@/ui/components/Text";

const FIRST_TEXTS = 3;
const MORE_TEXTS = 50;

interface Props {
  title: string;
  explanation: string;
  preview: ImportPreview;
}

export default function ImportChoiceCard({
  explanation,
  preview,
  title,
}: Props) {
  const { summary, replannedTrips, replacedTexts } = preview;
  const [shownCount, setShownCount] = useState(FIRST_TEXTS);
  const hiddenCount = replacedTexts.length - shownCount;
  const isSame = summary.length + replannedTrips.length === 0;
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Text tone="secondary">{explanation}</Text>
      {isSame && <Text>Changes no places, trips or templates.</Text>}
      {summary.map(sentence => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      {replannedTrips.length > 0 && (
        <Text tone="caution">
          The file's plan replaces yours for: {replannedTrips.join(", ")}.
        </Text>
      )}
      {replacedTexts.slice(0, shownCount).map((sentence, index) => (
        <Text key={index} tone="caution">
          {sentence}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show more replaced texts (${formatCount(hiddenCount)})`}
          tone="link"
          size="medium"
          onPress={() => setShownCount(shownCount + MORE_TEXTS)}
        />
      )}
    </Card>
  );
}
