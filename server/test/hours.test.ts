import { expect, test } from "vitest";
import { weeklyHours } from "../src/regions/osm/hours";

const written = text =>
  weeklyHours(text)
    ?.map(day => day.map(span => span.join("-")).join(",") || "off")
    .join(" ");
const daily = hours => Array(7).fill(hours).join(" ");

test.each([
  ["24/7", daily("00:00-24:00")],
  ["Mo-Su 11:00-24:00", daily("11:00-24:00")],
  ["08:00-12:00,13:30-18:30", daily("08:00-12:00,13:30-18:30")],
  ["Mo-Su 18:00-02:00", daily("18:00-02:00")],
  ["Su 22:00-04:00", "off off off off off off 22:00-04:00"],
  ["Mo-Tu 00:00-24:00", "00:00-24:00 00:00-24:00 off off off off off"],
  ["Sa 22:00-11:00", "off off off off off 22:00-11:00 off"],
  ["mo-tu 8:30-20:00; Su off", "08:30-20:00 08:30-20:00 off off off off off"],
  [
    "We-Fr 10:00-17:00; Th 10:00-20:00",
    "off off 10:00-17:00 10:00-20:00 10:00-17:00 off off",
  ],
])("%s", (text, week) => expect(written(text)).toBe(week));

test.each([
  "Apr-Oct Mo-Su 10:00-18:00",
  "Mo-Fr 09:00-17:00; PH off",
  "Mo-Fr 09:00-17:00; Dec 25 off",
  "Sa[1] 09:00-12:00",
  "sunrise-sunset",
  "Mo-Fr 18:00+",
  '"by appointment"',
  "closed",
  "ask next door",
])("%s is not guessed at", text => expect(weeklyHours(text)).toBeUndefined());
