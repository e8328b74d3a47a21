import { Directory, File, Paths } from "expo-file-system";

/** Auto Backup skips an app of over 25 MB, and tells no one. */
const NEAR_LIMIT_BYTES = 20_000_000;
const EXPORT_LASTS_MS = 30 * 86_400_000;
/** What it copies. The database holds the restore point as well as the data. */
const BACKED_UP = ["databases", "files", "shared_prefs", "app_webview"];

const exportTime = () => new File(Paths.cache, "exportedAt");

const backedUpBytes = () =>
  BACKED_UP.map(name => new Directory(Paths.document.parentDirectory, name))
    .filter(folder => folder.exists)
    .reduce((sum, folder) => sum + (folder.size ?? 0), 0);

const wasExportedLately = () =>
  exportTime().exists &&
  Date.now() - Number(exportTime().textSync()) < EXPORT_LASTS_MS;

export const systemBackup = {
  /** Whether the phone's backup may stop soon, with no recent export to fall back on. */
  needsExport: () => !wasExportedLately() && backedUpBytes() > NEAR_LIMIT_BYTES,
  noteExport: () => exportTime().write(String(Date.now())),
};
