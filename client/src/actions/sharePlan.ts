import type { FormatTime } from "@/domain/schedule/clockTime";
import { loadConditionsAtom } from "@/store/planConditions";
import type { ActionContext } from "./context";
import { readPlan } from "./planning/readPlan";

export type PlanFormat = "text" | "print" | "calendar" | "map";
export type ShareOutcome = "sent" | "copied" | "needsDate" | "failed";

/** Writes a trip on the device, and hands it to the share sheet or the print dialog. */
export async function sharePlan(
  context: ActionContext,
  tripId: string,
  format: PlanFormat,
  formatTime: FormatTime,
): Promise<ShareOutcome> {
  const { atoms, services } = context;
  try {
    const [writers] = await Promise.all([
      import("@/domain/exchange/writers"),
      atoms.set(loadConditionsAtom),
    ]);
    const plan = readPlan(context, tripId);
    if (!plan) return "failed";
    const { trip } = plan;
    const stem = writers.fileStem(trip.name);

    if (format === "text")
      return await services.shareText(
        writers.writePlanMessage(plan, formatTime),
      );
    if (format === "print")
      await services.printPage(writers.writePrintedPage(plan, formatTime));
    else if (format === "map")
      await services.files.saveFile(
        `${stem}.kml`,
        writers.writePlanKml(plan, formatTime),
      );
    else {
      const { startDate } = trip;
      const { zoneOf } = plan;
      if (!startDate) return "needsDate";
      // Without the map of zones, every instant would be a guess.
      if (!zoneOf) return "failed";
      const dated = { ...plan, zoneOf, trip: { ...trip, startDate } };
      await services.files.saveFile(
        `${stem}.ics`,
        writers.writeCalendar(dated, new Date()),
      );
    }
    return "sent";
  } catch (error) {
    services.diagnostics.capture(error, "file-save");
    return "failed";
  }
}
