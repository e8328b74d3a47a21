import fc from "fast-check";
import { expect, test } from "vitest";
import { clockTimeOf, formatTime, readTime } from "./clockTime";
import { draftOfHours, hoursOfDraft } from "./hoursDraft";
import { describeWeek } from "./hoursWords";

test("any week comes back from the form as it went in", () => {
  const time = fc.nat(5).map(step => clockTimeOf(step * 270));
  const range = fc
    .tuple(time, fc.oneof(time, fc.constant("24:00")))
    .map(pair => [...pair]);
  const day = fc.array(range, { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), hours => {
      const draft = draftOfHours(hours, String);
      expect(hoursOfDraft(draft, readTime)).toEqual(hours);
    }),
  );
});

test("a closed day alone guesses no hours for the others", () => {
  const draft = draftOfHours(undefined, String);
  draft.days[0] = "closed";
  expect(describeWeek(hoursOfDraft(draft, readTime), formatTime)).toEqual([
    "Mon closed",
    "Tue–Sun all day",
  ]);
  draft.usual = [["9", "soon"]];
  expect(hoursOfDraft(draft, readTime)).toBeUndefined();
});
