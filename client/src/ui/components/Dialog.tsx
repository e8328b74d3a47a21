import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import Animated from "react-native-reanimated";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { useEntrance } from "@/ui/useEntrance";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import Overlay from "./Overlay";
import Scrim from "./Scrim";
import Text from "./Text";

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question, open for as long as it is mounted. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const styles = useStyles();
  const opacity = useEntrance();
  return (
    <Overlay label={title} onClose={onCancel}>
      <Scrim opacity={opacity} align="center" onPress={onCancel}>
        <Animated.View style={[styles.card, { opacity }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <Text role="heading" variant="subheading" centered>
              {title}
            </Text>
            {message ? (
              <Text tone="secondary" centered>
                {message}
              </Text>
            ) : null}
            {children}
            <ButtonRow>
              <Button
                label={cancelLabel}
                tone="neutral"
                size="medium"
                onPress={onCancel}
              />
              <Button
                label={confirmLabel}
                tone={isDestructive ? "danger" : "primary"}
                size="medium"
                onPress={onConfirm}
              />
            </ButtonRow>
          </ScrollView>
        </Animated.View>
      </Scrim>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    width: "88%",
    maxWidth: 368,
    maxHeight: "85%",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.dialog,
  },
  body: { padding: space.xxl, gap: space.lg },
}));
