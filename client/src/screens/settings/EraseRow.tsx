import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { eraseEverything } from "@/actions/eraseEverything";
import { useAction } from "@/hooks/useAction";
import { useExportData } from "@/hooks/useExportData";
import { useRestart } from "@/hooks/useRestart";
import Button from "@/ui/components/Button";
import Dialog from "@/ui/components/Dialog";
import Row from "@/ui/components/Row";
import { showToast } from "@/ui/toast";

export default function EraseRow() {
  const erase = useAction({ eraseEverything });
  const exportData = useExportData();
  const restart = useRestart();
  const [isAsking, setAsking] = useState(false);

  async function confirm() {
    setAsking(false);
    if (!(await erase()))
      return showToast("Couldn't erase everything. Try again.");
    restart();
    showToast("All data erased");
  }

  return (
    <>
      <Row
        icon={Trash}
        tone="danger"
        title="Erase all data"
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title="Erase all data?"
          message="Every place, trip, template and setting on this device goes, and you are signed out. This can't be undone."
          confirmLabel="Erase"
          isDestructive
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        >
          <Button
            label="Export first"
            icon={Upload}
            tone="neutral"
            size="medium"
            onPress={exportData}
          />
        </Dialog>
      )}
    </>
  );
}
