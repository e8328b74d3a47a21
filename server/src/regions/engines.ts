import { unwatchFile, watchFile } from "node:fs";
import { stat } from "node:fs/promises";
import { prepareSearch } from "@saved-places/common/gazetteer";
import type { Config } from "../core/config";
import { airfieldIndex } from "../geocode/airfields";
import { photonSearch } from "../geocode/photon";
import { type Search, searchPlaces } from "../geocode/service";
import type { AskEngine } from "../route/engine";
import { pointerFile, type Work } from "./catalog";
import { openBuild } from "./openBuild";
import { buildTowns, openTowns } from "./towns";

/**
 * The search, routing and street map in use. They follow the `data` command
 * without a restart, and answer from what they have while an index is built.
 */
export async function openEngines(config: Config, report: Work["report"]) {
  const { DATA_DIR, PHOTON_URL } = config;
  const closing = new AbortController();
  const work = { report, signal: closing.signal };
  const publishedAt = () =>
    stat(pointerFile(DATA_DIR)).then(
      ({ mtimeMs }) => mtimeMs,
      () => 0,
    );
  const openedAt = await publishedAt();
  let live = await openBuild(config);
  let towns = PHOTON_URL ? undefined : openTowns(DATA_DIR, work);
  /** By the job that met them. */
  const problems = { build: [] as string[], towns: [] as string[] };
  function complain(job: keyof typeof problems, found: string[]) {
    if (closing.signal.aborted) return;
    problems[job] = found;
    for (const problem of found) report(problem);
  }
  complain("build", live.problems);

  async function takeUpBuild() {
    const next = await openBuild(config);
    complain("build", next.problems);
    const isWorse = next.problems.length > live.problems.length;
    const unused = isWorse ? next : live;
    if (!isWorse) live = next;
    await unused.close();
  }
  let switching = Promise.resolve();
  function onPublished() {
    switching = switching
      .then(takeUpBuild)
      .catch((error: Error) => complain("build", [error.message]));
    return switching;
  }
  const watching = { interval: 1_000, persistent: false };
  watchFile(pointerFile(DATA_DIR), watching, onPublished);
  // Checking a large build takes long enough for another to be published.
  if ((await publishedAt()) !== openedAt) void onPublished();

  async function upgradeBuild() {
    report("Indexing the regions again for this release...");
    const { changeRegions } = await import("./changeRegions");
    await changeRegions(DATA_DIR, {}, work).then(
      onPublished,
      (error: Error) => {
        report(error.message);
        complain("build", [
          'The regions need indexing again. Run "data rebuild".',
        ]);
      },
    );
  }
  async function indexWhatIsMissing() {
    if (!PHOTON_URL) await prepareSearch();
    if (live.isOutdated) await upgradeBuild();
    if (towns || PHOTON_URL) return;
    await buildTowns(DATA_DIR, work).then(
      built => {
        towns = built;
      },
      (error: Error) =>
        complain("towns", [`The towns could not be indexed: ${error.message}`]),
    );
  }
  let isIndexing = true;
  const indexing = indexWhatIsMissing().finally(() => {
    isIndexing = false;
  });

  const airfields = airfieldIndex();
  const search: Search = PHOTON_URL
    ? photonSearch(PHOTON_URL)
    : ({ q, near }) =>
        searchPlaces(
          () => [...live.indexes, airfields, ...(towns ? [towns] : [])],
          q,
          near,
        );
  const askRoads: AskEngine = (...request) => live.roads.ask(...request);
  return {
    search,
    askRoads,
    streets: () => live.streets,
    health: () => ({ isIndexing, problems: Object.values(problems).flat() }),
    async close() {
      closing.abort();
      unwatchFile(pointerFile(DATA_DIR), onPublished);
      await indexing;
      await switching;
      await live.close();
      towns?.close();
    },
  };
}
