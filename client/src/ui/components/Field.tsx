import { type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { MOST_SCALE, typeScale } from "@/ui/tokens/type";
import Text from "./Text";

interface Props extends Omit<TextInputProps, "style"> {
  label: string;
  /** The label is then only spoken, as in a search box. */
  hidesLabel?: boolean;
  isRequired?: boolean;
  error?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export default function Field({
  label,
  hidesLabel,
  isRequired,
  error,
  trailing,
  style,
  boxStyle,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hidesLabel && (
        <Text variant="label" aria-hidden>
          {label}
          {isRequired && (
            <Text variant="label" tone="danger">
              {" "}
              *
            </Text>
          )}
        </Text>
      )}
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-required={isRequired}
          aria-invalid={!!error}
          maxFontSizeMultiplier={MOST_SCALE.content}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            input.numberOfLines === 1 && styles.oneLine,
          ]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.hues.accent.ink },
  invalid: { borderColor: colors.hues.danger.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: typeScale.bodyLarge.fontFamily,
    // Safari zooms the page in on anything smaller.
    fontSize: typeScale.bodyLarge.fontSize,
  },
  oneLine: { minHeight: 46, maxHeight: 120 },
  multiline: {
    minHeight: 88,
    paddingVertical: space.md,
    textAlignVertical: "top",
  },
}));
