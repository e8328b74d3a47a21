import type { ComponentProps } from "react";
import Row from "./Row";
import Text from "./Text";
import TickBox from "./TickBox";

interface Props
  extends Pick<
    ComponentProps<typeof Row>,
    "title" | "detail" | "leading" | "onPress" | "flush"
  > {
  /** At the row's end, such as a count. */
  value: string;
  isOn: boolean;
}

/** A row that is a check box. */
export default function TickRow({ value, isOn, leading, ...row }: Props) {
  return (
    <Row
      spokenLabel={row.detail ? undefined : `${row.title}, ${value}`}
      {...row}
      isTicked={isOn}
      leading={leading ?? <TickBox isOn={isOn} />}
      trailing={null}
      aside={
        value && (
          <Text variant="meta" tone="secondary">
            {value}
          </Text>
        )
      }
    />
  );
}
