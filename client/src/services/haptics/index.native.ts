import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

/** A phone that cannot vibrate is no reason to stop a drag. */
export function feel(kind: "lift" | "tick"): void {
  (kind === "lift"
    ? impactAsync(ImpactFeedbackStyle.Medium)
    : selectionAsync()
  ).catch(() => {});
}
