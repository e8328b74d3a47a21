import AxeBuilder from "@axe-core/playwright";
import { expect, openApp, test } from "./support/app";
import { sample } from "./support/sample";

const [trip] = sample.trips;
const PATHS = [
  "/",
  "/places/new?mode=manual",
  `/places/${sample.places[1].id}`,
  "/trips",
  `/trips/${trip.id}`,
  `/trips/${trip.id}/packing`,
  "/packing",
  "/settings",
];

for (const colorScheme of ["light", "dark"])
  test(`${colorScheme}: no serious access fault, and every target is 44 points`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await openApp(page, sample);
    const faults = [];
    for (const path of PATHS) {
      await page.goto(path);
      await page.getByRole("heading").last().waitFor();
      const { violations } = await new AxeBuilder({ page }).analyze();
      for (const { id, impact, nodes } of violations)
        if (impact === "serious" || impact === "critical")
          faults.push(`${path} ${id} ${nodes[0].html.slice(0, 90)}`);
      const small = await page
        .locator("button, input, [role=tab], [role=radio], [role=checkbox]")
        .evaluateAll(nodes =>
          nodes
            .filter(
              node =>
                node.offsetWidth > 0 &&
                Math.min(node.offsetWidth, node.offsetHeight) < 44,
            )
            .map(node => node.ariaLabel),
        );
      faults.push(...small.map(label => `${path} small ${label}`));
    }
    expect(faults).toEqual([]);
  });
