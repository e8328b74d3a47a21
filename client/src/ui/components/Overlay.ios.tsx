import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "./Overlay";

/** iOS cannot present one Modal while another is closing; this it can. */
export default function Overlay({ onClose, children }: OverlayProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
