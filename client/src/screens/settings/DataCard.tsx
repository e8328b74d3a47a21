import Download from "lucide-react-native/icons/download";
import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import ImportStatus from "@/components/importing/ImportStatus";
import { useImport } from "@/components/importing/useImport";
import { useExportData } from "@/hooks/useExportData";
import { useSetAside } from "@/hooks/useSetAside";
import { afterDrawing } from "@/services/jobs/runJob";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Row, { ROW_TEXT_INSET } from "@/ui/components/Row";
import EraseRow from "./EraseRow";
import RestoreRow from "./RestoreRow";

const SPINNER = <ActivityIndicator aria-label="Working" />;

export default function DataCard() {
  const exportData = useExportData();
  const setAside = useSetAside();
  const importing = useImport();
  const [isExporting, setExporting] = useState(false);
  const isBusy = isExporting || importing.isBusy;

  async function exportFile() {
    setExporting(true);
    await afterDrawing();
    await exportData();
    setExporting(false);
  }

  return (
    <>
      <Card flush>
        <Row
          icon={Upload}
          title="Export data"
          detail="Save everything to one file"
          trailing={isExporting ? SPINNER : undefined}
          disabled={isBusy}
          onPress={exportFile}
        />
        <Divider inset={ROW_TEXT_INSET} />
        <Row
          icon={Download}
          title="Import file"
          detail="Google Takeout, KML, GPX, CSV or your own export"
          disabled={isBusy}
          onPress={importing.pick}
        />
        <RestoreRow />
        {setAside.count > 0 && (
          <>
            <Divider inset={ROW_TEXT_INSET} />
            <Row
              icon={FileExclamationPoint}
              tone="caution"
              title="Save set-aside data"
              detail="Stored text that couldn't be read"
              onPress={setAside.save}
            />
            <Row
              icon={Trash}
              tone="danger"
              title="Delete set-aside data"
              trailing={null}
              onPress={setAside.discard}
            />
          </>
        )}
        <Divider inset={ROW_TEXT_INSET} />
        <EraseRow />
      </Card>
      <ImportStatus of={importing} />
    </>
  );
}
