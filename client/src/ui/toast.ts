import Toast, { type ToastShowParams } from "react-native-toast-message";

const NOTICE_MS = 3_500;
const ACTION_MS = 7_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let showing: ToastShowParams | undefined;

export function showToast(message: string, action?: ToastAction): void {
  const toast = {
    type: "notice",
    text1: message,
    props: { action },
    visibilityTime: action || message.length > 60 ? ACTION_MS : NOTICE_MS,
    onHide() {
      if (showing === toast) showing = undefined;
    },
  };
  showing = toast;
  Toast.show(toast);
}

/** An effect for a sheet's host: a toast shown there outlives the sheet. */
export function handToastOn() {
  const earlier = showing;
  return () => {
    if (showing && showing !== earlier) Toast.show(showing);
  };
}
