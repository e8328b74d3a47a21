import { run } from "./shell";
import { buildTownData } from "./townData";
import { buildWeb } from "./webBuild";

const steps: Record<string, () => unknown> = {
  lint: () => run("biome check --error-on-warnings"),
  types: () => run("tsc -p . && tsc -p client"),
  unit: async () => {
    await buildTownData();
    await run("vitest run");
  },
  phones: () => run("jest", "client"),
  browser: () => run("playwright test"),
};
const onRequest: typeof steps = {
  build: () => buildWeb(),
  package: () => run("tsx scripts/tryPackage.ts"),
  bundles: () =>
    run(
      "expo export --platform ios --platform android --output-dir ../dist/phones",
      "client",
      // Without an address, Sentry would be left out and not checked.
      { EXPO_PUBLIC_SENTRY_DSN: "http://key@127.0.0.1:9/1" },
    ),
};

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(steps)) {
  const step = steps[name] ?? onRequest[name];
  if (!step) {
    const known = Object.keys({ ...steps, ...onRequest }).join(", ");
    console.error(`There is no step "${name}". Choose from: ${known}.`);
    process.exit(2);
  }
  console.log(`\n== ${name} ==`);
  await step();
}
