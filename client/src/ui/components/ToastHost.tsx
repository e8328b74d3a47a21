import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { handToastOn } from "@/ui/toast";
import { space } from "@/ui/tokens/spacing";
import ToastCard from "./ToastCard";

/** Clears the tab bar and a form's footer. */
const BOTTOM_CLEARANCE = 92;

const config: ToastConfig = {
  // A hidden toast is only moved away, where its buttons could still be reached.
  notice: ({ isVisible, text1 = "", props, hide }) =>
    isVisible ? (
      <ToastCard message={text1} action={props.action} onHide={hide} />
    ) : null,
};

/** An overlay covers the app's host, so it has its own, clear of its buttons. */
export default function ToastHost({ isInOverlay }: { isInOverlay?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(handToastOn, []);
  return (
    <Toast
      config={config}
      type="notice"
      position={isInOverlay ? "top" : "bottom"}
      topOffset={top + space.sm}
      bottomOffset={bottom + BOTTOM_CLEARANCE}
    />
  );
}
