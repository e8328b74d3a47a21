import { type Data, FORMAT_VERSION } from "@/domain/data/data";

/** The export file's text. It never holds the account or a choice to report. */
export function writeExportFile(data: Data, exportedAt: string): string {
  const { defaultMode, dailyLimitHours } = data.settings;
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt,
    places: data.places,
    categories: data.categories,
    trips: data.trips,
    tripStops: data.tripStops,
    packingTemplates: data.packingTemplates,
    packingItems: data.packingItems,
    settings: [{ defaultMode, dailyLimitHours, diagnosticsOn: false }],
    keptLinks: data.keptLinks.length > 0 ? data.keptLinks : undefined,
  });
}
