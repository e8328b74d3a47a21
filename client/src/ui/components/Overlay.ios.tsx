import { use } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { CoveredContext } from "@/ui/covered";
import type { OverlayProps } from "./Overlay";
import ToastHost from "./ToastHost";

/** iOS cannot present one Modal while another is closing; this it can. */
export default function Overlay({ onClose, children }: OverlayProps) {
  if (use(CoveredContext)) return null;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        {children}
        <ToastHost isInOverlay />
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
