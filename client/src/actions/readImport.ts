import { type Pace, partOf } from "@saved-places/common/pace";
import { TOO_LARGE } from "@/domain/backup/refusals";
import type { Data } from "@/domain/data/data";
import { MAX_DATA_BYTES } from "@/domain/data/limits";
import type { Review } from "@/domain/exchange/review";
import type { OpenFile } from "@/services/files/pickFile";
import type { ActionContext } from "./context";

/** A file, or the text of a pasted list. */
export type ImportSource = OpenFile | string;

export type ImportOutcome =
  | { type: "review"; review: Review }
  | { type: "backup"; name: string; data: Data; unreadableCount?: number }
  | { type: "refused"; reason: string };

export const CANNOT_OPEN: ImportOutcome = {
  type: "refused",
  reason: "This file couldn't be opened. Try picking it again.",
};

const READING_SHARE = 0.2;

/** Adding loads too, so that a browser needs no connection once the review is shown. */
const loadReviewing = () =>
  import("./addReviewedPlaces").then(() => import("./reviewPlaces"));

async function readBackup(file: OpenFile, pace: Pace): Promise<ImportOutcome> {
  if (file.size > MAX_DATA_BYTES) return { type: "refused", reason: TOO_LARGE };
  const { readExportFile } = await import("@/domain/backup/readFile");
  let share = 0;
  const job = readExportFile(await file.read(0, file.size), reached => {
    share = reached;
  });
  let step = job.next();
  for (; !step.done; step = job.next()) await pace.rest(share);
  return step.value.ok
    ? { ...step.value, type: "backup", name: file.name }
    : { type: "refused", reason: step.value.reason };
}

/** Reads and checks whatever the user brings, telling its kind by content. Nothing changes yet. */
export async function readImport(
  context: ActionContext,
  source: ImportSource,
  pace: Pace,
): Promise<ImportOutcome> {
  try {
    if (typeof source === "string") {
      const { reviewPastedList } = await loadReviewing();
      const review = await reviewPastedList(context, source, pace);
      return { type: "review", review };
    }
    const { readPlacesFile } = await import("@/domain/exchange/readers");
    const reading = partOf(pace, 0, READING_SHARE);
    const found = await readPlacesFile(
      source,
      source.name,
      reading,
      (kind, error) =>
        context.services.diagnostics.capture(error, `import-${kind}`),
    );
    if (found.type === "refused") return found;
    if (found.type === "ownExport") {
      const outcome = await readBackup(source, pace);
      if (outcome.type === "refused")
        context.services.diagnostics.capture(undefined, "import-export");
      return outcome;
    }
    const { reviewFileRows } = await loadReviewing();
    const rest = partOf(pace, READING_SHARE, 1);
    const review = await reviewFileRows(
      context,
      found.reading,
      source.name,
      rest,
    );
    return { type: "review", review };
  } catch (error) {
    context.services.diagnostics.capture(error, "import");
    return typeof source === "string"
      ? { type: "refused", reason: "This list couldn't be read. Try again." }
      : CANNOT_OPEN;
  }
}
