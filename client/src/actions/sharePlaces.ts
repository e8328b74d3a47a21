import { placesByIdAtom } from "@/store/atoms";
import type { ActionContext } from "./context";
import type { ShareOutcome } from "./sharePlan";

/** Hands saved places to the share sheet, as a message or as a map file. */
export async function sharePlaces(
  { atoms, services }: ActionContext,
  placeIds: readonly string[],
  format: "text" | "map",
): Promise<ShareOutcome> {
  try {
    const writers = await import("@/domain/exchange/writers");
    const placesById = atoms.get(placesByIdAtom);
    const places = placeIds.flatMap(id => placesById.get(id) ?? []);
    if (format === "text")
      return await services.shareText(writers.writePlacesMessage(places));
    await services.files.saveFile(
      "saved-places.kml",
      writers.writePlacesKml("Saved places", places),
    );
    return "sent";
  } catch (error) {
    services.diagnostics.capture(error, "file-save");
    return "failed";
  }
}
