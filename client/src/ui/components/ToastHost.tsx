import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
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

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      bottomOffset={bottom + BOTTOM_CLEARANCE}
    />
  );
}
