import { useEffect } from "react";
import { View } from "react-native";
import { groupInto } from "@/domain/data/grouping";
import { LEFT_OUT_REASONS, type LeftOut } from "@/domain/planning/leftOut";
import { counted, formatCount } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import Button from "@/ui/components/Button";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";

const MOST_NAMED = 40;

interface Props {
  leftOut: readonly LeftOut[];
}

function namesOf(ideas: LeftOut[]) {
  const names = ideas.slice(0, MOST_NAMED).map(({ place }) => place.name);
  const more = ideas.length - names.length;
  return names.join(", ") + (more > 0 ? ` and ${formatCount(more)} more` : "");
}

/** Why Fill days left each idea on the backup list. The rarer reasons come first. */
export default function LeftOutSheet({ leftOut }: Props) {
  const { show, plan } = useEditor();
  const groups = [...groupInto(leftOut, idea => idea.reason)].sort(
    (a, b) => a[1].length - b[1].length,
  );
  const close = () => show();
  // After Undo, the reasons no longer hold.
  const isOutdated = plan.backup.length !== leftOut.length;
  useEffect(() => {
    if (isOutdated) show();
  }, [isOutdated, show]);
  return (
    <Sheet
      title={`${counted(leftOut.length, "idea")} left out`}
      subtitle="Still on the backup list"
      onClose={close}
      footer={<Button label="OK" tone="strong" onPress={close} />}
    >
      {groups.map(([reason, ideas]) => (
        <View key={reason}>
          <Text role="heading" variant="bodyStrong">
            {LEFT_OUT_REASONS[reason]}
          </Text>
          <Text tone="secondary">{namesOf(ideas)}</Text>
        </View>
      ))}
    </Sheet>
  );
}
