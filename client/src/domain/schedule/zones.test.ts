import { afterEach, expect, test, vi } from "vitest";

const RealFormat = Intl.DateTimeFormat;
afterEach(() => vi.unstubAllGlobals());

/** As on an iPhone set to 24 hours, whose list of zones lacks the newer names. */
function OldPhoneFormat(locale, options) {
  if (/Kolkata|Kyiv|Juarez|^Etc/.test(options.timeZone)) throw new RangeError();
  const real = new RealFormat(locale, { ...options, hourCycle: "h23" });
  return { format: date => real.format(date) };
}

test.each([
  ["Delhi", 28.61, 77.21, "IN", 330, 330],
  ["Kyiv", 50.45, 30.52, "UA", 120, 180],
  ["Ciudad Juárez", 31.6, -106.5, "MX", -420, -360],
  ["Sydney", -33.87, 151.21, "AU", 660, 600],
])("%s has its offsets on any phone", async (_, lat, lng, code, ...offsets) => {
  for (const DateTimeFormat of [RealFormat, OldPhoneFormat]) {
    vi.resetModules();
    vi.stubGlobal("Intl", { DateTimeFormat });
    const { zoneOf } = await import("./zoneLookup");
    const { utcOffsetMinutes } = await import("./zones");
    const zone = zoneOf({ lat, lng, countryCode: code });
    expect(
      ["2027-01-15T13:00Z", "2027-07-15T18:30Z"].map(instant =>
        utcOffsetMinutes(zone, Date.parse(instant)),
      ),
    ).toEqual(offsets);
  }
});
