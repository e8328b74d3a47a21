import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import { run } from "./shell";
import { whenStale } from "./stamps.mjs";

export const WEB_DIR = "dist/web";

const NOT_SOURCE = /^(node_modules|ios|android|test|\.expo)$|\.test\.|info$/;
const COMPRESSIBLE = /\.(m?js|css|html|json|ttf|svg)$/;

function filesUnder(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(entry => !skip?.test(entry.name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skip) : [path];
    });
}

async function compress(file: string, quality: number): Promise<void> {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  writeFileSync(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params }),
  );
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
}

/** esbuild minifies far quicker than Metro, but only Metro's code fits the source maps that Sentry is sent. */
async function exportApp(outDir: string): Promise<void> {
  const command = `expo export --platform web --output-dir ../${outDir}`;
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) return run(command, "client");
  await run(`${command} --no-minify`, "client");
  const outdir = join(outDir, "_expo/static/js/web");
  await build({
    entryPoints: filesUnder(outdir),
    outdir,
    allowOverwrite: true,
    minify: true,
    target: "es2022",
    // The project's own settings would put the libraries in strict mode.
    tsconfigRaw: {},
    logLevel: "error",
  });
}

async function buildServiceWorker(outDir: string): Promise<void> {
  const { getManifest } = await import("workbox-build");
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outDir,
    globPatterns: ["**/*"],
    // Sentry is not fetched until diagnostics are turned on, and is of no use offline.
    globIgnores: ["metadata.json", "**/sentry-*"],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\.|^maplibre-/,
    maximumFileSizeToCacheInBytes: 50_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  await build({
    entryPoints: ["client/serviceWorker/index.ts"],
    outfile: join(outDir, "serviceWorker.js"),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries) },
  });
}

/** Builds the browser app, unless its sources and settings are unchanged. */
export async function buildWeb(
  outDir = WEB_DIR,
  brotliQuality = 10,
): Promise<void> {
  const sources = ["client", "common"]
    .flatMap(folder => filesUnder(folder, NOT_SOURCE))
    .concat("pnpm-lock.yaml", "scripts/webBuild.ts")
    .sort();
  const settings = Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .map(setting => setting.join("="))
    .sort();
  const inputs = sources.flatMap(file => [file, readFileSync(file)]);

  await whenStale(`${outDir}.stamp`, [...settings, ...inputs], async () => {
    console.log("Building the browser app...");
    await Promise.all([
      exportApp(outDir),
      // Slow to load, so it does that meanwhile.
      import("workbox-build"),
    ]);
    // Metro does not bundle the map's worker, and its styles load with it.
    // Under a versioned name, a browser keeps them and has them offline.
    const { version } = JSON.parse(
      readFileSync("node_modules/maplibre-gl/package.json", "utf8"),
    );
    for (const file of ["maplibre-gl-worker.mjs", "maplibre-gl.css"])
      cpSync(
        `node_modules/maplibre-gl/dist/${file}`,
        join(outDir, `maplibre-${version}`, file),
      );
    await buildServiceWorker(outDir);
    await Promise.all(
      filesUnder(outDir)
        .filter(file => COMPRESSIBLE.test(file))
        .map(file => compress(file, brotliQuality)),
    );
  });
}
