import { View, type ViewProps } from "react-native";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

interface Props extends ViewProps {
  /** For rows, which bring their own padding. */
  flush?: boolean;
}

export default function Card({ flush, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !flush && styles.padded, style]} {...rest} />
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
}));
