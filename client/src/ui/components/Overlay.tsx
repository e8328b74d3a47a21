import { type ReactNode, use } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { CoveredContext } from "@/ui/covered";
import ToastHost from "./ToastHost";

export interface OverlayProps {
  label: string;
  /** Android's back button, and Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}

export default function Overlay({ label, onClose, children }: OverlayProps) {
  // A share can open a screen over this one. The sheet comes back after it.
  if (use(CoveredContext)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {children}
        <ToastHost isInOverlay />
      </GestureHandlerRootView>
    </Modal>
  );
}
