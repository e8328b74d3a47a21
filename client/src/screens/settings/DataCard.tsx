import Download from "lucide-react-native/icons/download";
import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { type PickedFile, readImportFile } from "@/actions/readImportFile";
import { useAction } from "@/hooks/useAction";
import { useExportData } from "@/hooks/useExportData";
import { useSetAside } from "@/hooks/useSetAside";
import { afterDrawing } from "@/services/jobs/runJob";
import Banner from "@/ui/components/Banner";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Row, { ROW_TEXT_INSET } from "@/ui/components/Row";
import EraseRow from "./EraseRow";
import ImportSheet from "./ImportSheet";
import RestoreRow from "./RestoreRow";

const SPINNER = <ActivityIndicator aria-label="Working" />;

export default function DataCard() {
  const exportData = useExportData();
  const setAside = useSetAside();
  const readFile = useAction(readImportFile);
  const [isExporting, setExporting] = useState(false);
  const [reached, setReached] = useState<string>();
  const [picked, setPicked] = useState<PickedFile>();
  const isBusy = isExporting || reached !== undefined;

  async function exportFile() {
    setExporting(true);
    await afterDrawing();
    await exportData();
    setExporting(false);
  }

  async function importFile() {
    setPicked(undefined);
    setPicked(await readFile(setReached));
    setReached(undefined);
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
          detail={
            reached
              ? `Checking: ${reached}`
              : "Merge with or replace what is here"
          }
          trailing={reached ? SPINNER : undefined}
          disabled={isBusy}
          onPress={importFile}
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
      {picked?.ok === false && (
        <Banner
          hue="danger"
          title="Nothing was imported"
          message={picked.reason}
        />
      )}
      {picked?.ok && (
        <ImportSheet
          name={picked.name ?? ""}
          file={picked.data}
          unreadableCount={picked.unreadableCount}
          onClose={() => setPicked(undefined)}
        />
      )}
    </>
  );
}
