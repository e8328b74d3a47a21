import { Fragment, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { listsIn, type Review } from "@/domain/exchange/review";
import { counted } from "@/domain/wording";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import { ROW_TEXT_INSET } from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import TickRow from "@/ui/components/TickRow";

const LISTS_AT_A_TIME = 50;

interface Props {
  review: Review;
  unticked: ReadonlySet<string>;
  onChange: (unticked: ReadonlySet<string>) => void;
}

export default function ListsCard({ review, unticked, onChange }: Props) {
  const lists = useMemo(() => listsIn(review), [review]);
  const [shownCount, setShownCount] = useState(LISTS_AT_A_TIME);
  // With no lists there is nothing to choose between.
  if (lists.length === 1 && !review.rows[0]?.lists.length) return null;

  function toggle(name: string) {
    const next = new Set(unticked);
    if (!next.delete(name)) next.add(name);
    onChange(next);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {counted(lists.length, "list")}
        </Text>
        <Button
          label={unticked.size > 0 ? "Select all" : "Select none"}
          tone="link"
          size="medium"
          onPress={() =>
            onChange(
              new Set(unticked.size ? [] : lists.map(({ name }) => name)),
            )
          }
        />
      </View>
      <Card flush>
        {lists.slice(0, shownCount).map(({ name, count }, at) => (
          <Fragment key={name}>
            {at > 0 && <Divider inset={ROW_TEXT_INSET} />}
            <TickRow
              title={name}
              value={counted(count, "place")}
              isOn={!unticked.has(name)}
              onPress={() => toggle(name)}
            />
          </Fragment>
        ))}
        {lists.length > shownCount && (
          <Button
            label="Show more lists"
            tone="link"
            size="medium"
            onPress={() => setShownCount(shownCount + LISTS_AT_A_TIME)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
