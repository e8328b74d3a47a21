import { View } from "react-native";
import { themedStyles } from "@/ui/theme";

interface Props {
  /** Where the line starts, so that it runs under a row's text only. */
  inset?: number;
}

export default function Divider({ inset = 0 }: Props) {
  return <View style={[useStyles().line, { marginLeft: inset }]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.divider },
}));
