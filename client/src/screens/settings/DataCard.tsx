import Download from "lucide-react-native/icons/download";
import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import {
  type FileReading,
  readExportFile,
  TOO_LARGE,
} from "@/domain/backup/readFile";
import { MAX_DATA_BYTES } from "@/domain/data/limits";
import { useExportData } from "@/hooks/useExportData";
import { useSetAside } from "@/hooks/useSetAside";
import { pickFile } from "@/services/files/pickFile";
import { afterDrawing, runJob } from "@/services/jobs/runJob";
import Banner from "@/ui/components/Banner";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Row, { ROW_TEXT_INSET } from "@/ui/components/Row";
import ImportSheet from "./ImportSheet";

export default function DataCard() {
  const exportData = useExportData();
  const setAside = useSetAside();
  const [busy, setBusy] = useState<"export" | "import">();
  const [reached, setReached] = useState<string>();
  const [picked, setPicked] = useState<{ name?: string } & FileReading>();
  const progress = (job: typeof busy) =>
    busy === job ? <ActivityIndicator aria-label="Working" /> : undefined;

  async function exportFile() {
    setBusy("export");
    await afterDrawing();
    await exportData();
    setBusy(undefined);
  }

  async function importFile() {
    setPicked(undefined);
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.content.size > MAX_DATA_BYTES)
        return setPicked({ ok: false, reason: TOO_LARGE });
      setBusy("import");
      const text = await file.content.text();
      const reading = await runJob(readExportFile(text, setReached));
      setPicked({ name: file.name, ...reading });
    } catch {
      setPicked({ ok: false, reason: "This file couldn't be opened as text." });
    } finally {
      setBusy(undefined);
      setReached(undefined);
    }
  }

  return (
    <>
      <Card flush>
        <Row
          icon={Upload}
          title="Export data"
          detail="Save everything to one file"
          trailing={progress("export")}
          disabled={!!busy}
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
          trailing={progress("import")}
          disabled={!!busy}
          onPress={importFile}
        />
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
          onClose={() => setPicked(undefined)}
        />
      )}
    </>
  );
}
