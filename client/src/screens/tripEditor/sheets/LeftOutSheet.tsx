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
  /** Whether other ideas were scheduled. The sheet covers the notice that says so. */
  hasFilled: boolean;
}

function namesOf(ideas: LeftOut[]) {
  const names = ideas.slice(0, MOST_NAMED).map(({ place }) => place.name);
  const more = ideas.length - names.length;
  return names.join(", ") + (more > 0 ? ` and ${formatCount(more)} more` : "");
}

/** Why Fill days left each idea on the backup list. The rarer reasons come first. */
export default function LeftOutSheet({ leftOut, hasFilled }: Props) {
  const { show, plan, lastEdit } = useEditor();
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
      subtitle={
        hasFilled ? "The others are now on their days" : "Nothing was scheduled"
      }
      onClose={close}
      footer={
        <>
          <Button label="OK" tone="strong" onPress={close} />
          {hasFilled && lastEdit && (
            <Button
              label="Undo Fill days"
              tone="link"
              onPress={lastEdit.undo}
            />
          )}
        </>
      }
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
