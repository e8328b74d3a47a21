import { expect, test } from "vitest";
import { readCsv } from "./csv";

const paceOf = isDue => ({
  isDue: () => isDue,
  rest: () => new Promise(resume => setTimeout(resume)),
});
/** Due at every other look, since a pace that is always due lets no work be done. */
const restless = () => {
  let looks = 0;
  return { ...paceOf(true), isDue: () => looks++ % 2 === 1 };
};
const TABLE =
  'My list\n\nName,Note\nTō-ji,"Two\nlines, ""quoted"""\n,\nGion,\nNijō,"a"\nLast,one';

test.each(["", "\n", "\nMore,\n"])(
  "pausing between rows changes nothing (%j)",
  async end => {
    const whole = await readCsv(TABLE + end, "a.csv", paceOf(false));
    expect(whole.rows[0].note).toBe('Two\nlines, "quoted"');
    expect(await readCsv(TABLE + end, "a.csv", restless())).toEqual(whole);
  },
);

test("a fault after a pause is still refused, with its row", async () => {
  const read = pace =>
    readCsv(`${TABLE}\nA,b,c`, "a.csv", pace).catch(error => error.message);
  expect(await read(restless())).toMatch(/\b9\b/);
  expect(await read(restless())).toBe(await read(paceOf(false)));
});
