import Toast from "react-native-toast-message";

const NOTICE_MS = 3_500;
const ACTION_MS = 7_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: "notice",
    text1: message,
    props: { action },
    visibilityTime: action || message.length > 60 ? ACTION_MS : NOTICE_MS,
  });
}
