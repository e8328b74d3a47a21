import { View } from "react-native";
import { CAPTION } from "@/domain/map/captions";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

/** A pin's name, laid under the middle of the view that holds it. */
export default function Caption({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Text
        variant="tag"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    position: "absolute",
    top: "50%",
    left: "50%",
    width: CAPTION.maxWidth,
    marginTop: CAPTION.top,
    marginLeft: -CAPTION.maxWidth / 2,
    alignItems: "center",
    pointerEvents: "none",
  },
  text: {
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.card,
  },
}));
