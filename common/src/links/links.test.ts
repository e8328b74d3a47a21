import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceMeters } from "../geo";
import { linkReadingSchema } from "../wire/links";
import cases from "./fixtures/cases.json";
import { readLink } from "./index";

const answering =
  (redirects = {}, asked = []) =>
  async url => {
    asked.push(url);
    const location =
      redirects[url] ?? redirects[url.replace("https:", "http:")];
    return new Response(
      null,
      location ? { status: 302, headers: { location } } : { status: 404 },
    );
  };

// The cases are model-labelled, on public landmarks.
test.each(cases)("$id", async ({ input, redirects, expect: wanted }) => {
  const reading = await readLink(input, answering(redirects));
  expect(reading.type).toBe(wanted.type);
  if (wanted.type === "place")
    expect(distanceMeters(reading, wanted)).toBeLessThan(15);
  if (wanted.name) expect(reading.name).toBe(wanted.name);
  if (wanted.query) expect(reading.query).toContain(wanted.query);
});

test("a redirect to another host or port is not followed", async () => {
  for (const target of [
    "https://example.com/a",
    "https://maps.app.goo.gl:444/a",
  ]) {
    const asked = [];
    const short = "https://maps.app.goo.gl/abc";
    expect(
      (await readLink(short, answering({ [short]: target }, asked))).type,
    ).toBe("unreadable");
    expect(asked).toEqual([short]);
  }
});

test("mangled links and long text always get an answer", async () => {
  const junk = fc
    .tuple(fc.string({ maxLength: 4 }), fc.nat(4_500))
    .map(([unit, times]) => unit.repeat(times));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...cases),
      fc.nat(200),
      junk,
      async ({ input }, at, filler) => {
        const reading = await readLink(
          input.slice(0, at) + filler + input.slice(at),
          answering(),
        );
        expect(linkReadingSchema.safeParse(reading).success).toBe(true);
      },
    ),
    { numRuns: 400 },
  );
});
