import { type ReactNode, use } from "react";
import { Modal, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { CoveredContext } from "@/ui/covered";
import { useIsUnderOverlay } from "@/ui/useIsUnderOverlay";
import ToastHost from "./ToastHost";

export interface OverlayProps {
  label: string;
  /** Android's back button, and Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}

export default function Overlay({ label, onClose, children }: OverlayProps) {
  const isCovered = use(CoveredContext);
  const isUnder = useIsUnderOverlay(!isCovered);
  // A share can open a screen over this one. The sheet comes back after it.
  if (isCovered) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A browser would go on reading it out, though no longer as a dialog.
      aria-hidden={isUnder && Platform.OS === "web"}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {children}
        <ToastHost isInOverlay />
      </GestureHandlerRootView>
    </Modal>
  );
}
