import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { diagnostics } from "@/services/diagnostics";
import { systemBackup } from "@/services/systemBackup";

/** Whether to advise an export. It is checked on each return to the app, until dismissed. */
export function useExportAdvice() {
  const [isNeeded, setNeeded] = useState(false);
  const [isDismissed, setDismissed] = useState(false);

  useEffect(() => {
    function check(state = "active") {
      try {
        if (state === "active") setNeeded(systemBackup.needsExport());
      } catch (error) {
        void diagnostics.capture(error, "storage-read");
      }
    }
    check();
    const listener = AppState.addEventListener("change", check);
    return () => listener.remove();
  }, []);

  return {
    isShown: isNeeded && !isDismissed,
    dismiss: () => setDismissed(true),
  };
}
