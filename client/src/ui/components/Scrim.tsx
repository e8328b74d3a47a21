import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { type SharedValue } from "react-native-reanimated";
import { isSecondTap } from "@/ui/secondTap";
import { themedStyles } from "@/ui/theme";

interface Props {
  opacity: SharedValue<number>;
  align: "center" | "flex-end";
  onPress: () => void;
  children: ReactNode;
}

/** Dims the screen behind a sheet or dialog, and lifts it over the keyboard. */
export default function Scrim({ opacity, align, onPress, children }: Props) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { justifyContent: align }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={event => isSecondTap(event) || onPress()}
          style={[StyleSheet.absoluteFill, styles.unringed]}
        />
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: "center" },
  // A browser puts the focus here first, and would draw a ring round the window.
  unringed: { outlineStyle: "solid", outlineWidth: 0 },
  scrim: { backgroundColor: colors.scrim },
}));
