import { useEffect } from "react";
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { durationMs, SETTLE_CURVE } from "./tokens/motion";

/** Runs from 0 to 1 on mounting, or starts at 1 under reduce-motion. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.value = withTiming(1, {
      duration: durationMs.slow,
      easing: Easing.bezier(...SETTLE_CURVE),
    });
  }, [progress]);
  return progress;
}
