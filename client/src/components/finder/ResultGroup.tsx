import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PLACE_TEXT_INSET } from "@/components/PlaceRow";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  title: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Where the rows' text starts. */
  inset?: number;
  children: ReactNode;
}

/** A titled card of rows. With no rows, it is left out. */
export default function ResultGroup({
  title,
  action,
  inset = PLACE_TEXT_INSET,
  children,
}: Props) {
  const rows = Children.map(children, row => row) ?? [];
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={!action && styles.group}>
      <View style={styles.heading}>
        <Text variant="label" tone="secondary" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider inset={inset} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1 },
});
