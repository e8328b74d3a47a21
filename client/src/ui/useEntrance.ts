import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { durationMs, SETTLE_CURVE } from "./tokens/motion";

/** Runs from 0 to 1 on mounting, or starts at 1 under reduce-motion. */
export function useEntrance(): Animated.Value {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    if (isStill) return;
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs.slow,
      easing: Easing.bezier(...SETTLE_CURVE),
      useNativeDriver: Platform.OS !== "web",
    });
    entrance.start();
    return () => entrance.stop();
  }, [isStill, progress]);
  return progress;
}
