import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ComponentProps } from "react";
import { useTheme } from "@/ui/theme";
import Row from "./Row";

interface Props
  extends Omit<ComponentProps<typeof Row>, "trailing" | "isChosen"> {
  isOn: boolean;
}

/** One of several options, of which one is chosen. */
export default function ChoiceRow({ isOn, ...row }: Props) {
  const { colors } = useTheme();
  return (
    <Row
      {...row}
      isChosen={isOn}
      trailing={
        isOn ? (
          <CircleCheck size={24} color={colors.onStrong} fill={colors.strong} />
        ) : (
          <Circle size={22} strokeWidth={1.5} color={colors.outline} />
        )
      }
    />
  );
}
