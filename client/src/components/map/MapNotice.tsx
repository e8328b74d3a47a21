import { StyleSheet, View } from "react-native";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { GUTTER } from "@/ui/tokens/spacing";

interface Props {
  message: string;
}

export default function MapNotice({ message }: Props) {
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().ground]}>
      <Text variant="meta" tone="secondary" centered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: {
    justifyContent: "center",
    padding: GUTTER,
    backgroundColor: colors.field,
  },
}));
