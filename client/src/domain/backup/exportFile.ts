import {
  type Data,
  FORMAT_VERSION,
  LIST_NAMES,
  type ListName,
} from "@/domain/data/data";
import { planningSettings } from "@/domain/settings/schema";

/** The lists that travel between devices. Set-aside text stays where it is. */
export type FileList = Exclude<ListName, "setAside">;
export const FILE_LISTS = LIST_NAMES.filter(name => name !== "setAside");

const exportedFields = (data: Data, exportedAt: string) => ({
  formatVersion: FORMAT_VERSION,
  exportedAt,
  ...Object.fromEntries(FILE_LISTS.map(name => [name, data[name]])),
  settings: [{ ...planningSettings(data.settings), diagnosticsOn: false }],
  keptLinks: data.keptLinks.length > 0 ? data.keptLinks : undefined,
});

/** The export file's text. It never holds the account or a choice to report. */
export const writeExportFile = (data: Data, exportedAt: string) =>
  JSON.stringify(exportedFields(data, exportedAt));

/** A whole export as well, so that the set-aside stops have their trips and places. */
export const writeSetAsideFile = (data: Data, exportedAt: string) =>
  JSON.stringify(
    { setAside: data.setAside, ...exportedFields(data, exportedAt) },
    null,
    2,
  );
