import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 300;
/** How far a finger that means the same spot can land from it. */
const SAME_SPOT = 20;

let lastTap: { x: number; y: number; at: number } | undefined;

/**
 * Whether this press is the second of a double tap, which would land on whatever
 * the first one put in its place. It goes by when the finger came, not by when
 * the screen got round to it. A key or a screen reader has no spot, and always acts.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return false;
  const at = timestamp ?? event.timeStamp;
  if (
    lastTap &&
    Math.abs(at - lastTap.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT
  )
    return true;
  lastTap = { x, y, at };
  return false;
}
