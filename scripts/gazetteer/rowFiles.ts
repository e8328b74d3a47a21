import { readdirSync, readFileSync } from "node:fs";
import * as z from "zod";
import { ENTRY_KINDS } from "../../common/src/gazetteer/kinds";
import { latSchema, lngSchema } from "../../common/src/geo";

export const ROWS_DIR = "common/src/gazetteer/rows";

const text = z.string().trim().min(1);
const number = z
  .string()
  .trim()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

/** The fields of a line, in their order. */
const rowSchema = z.strictObject({
  name: text,
  otherNames: z.string().transform(names =>
    names
      .split(";")
      .map(name => name.trim())
      .filter(Boolean),
  ),
  kind: z.enum(ENTRY_KINDS),
  lat: number.pipe(latSchema),
  lng: number.pipe(lngSchema),
  city: text,
  stayMinutes: number.pipe(z.int().min(0).max(480)),
  rank: number.pipe(z.int().min(1).max(4)),
  check: z
    .string()
    .trim()
    .regex(/^(~|=.+|)$/)
    .default(""),
});
const FIELDS = Object.keys(rowSchema.shape);

export type Row = z.infer<typeof rowSchema> & {
  countryCode: string;
  /** Counted from 1. */
  line: number;
};

export const rowFile = (countryCode: string) =>
  `${ROWS_DIR}/${countryCode.toLowerCase()}.txt`;

export const countriesWithRows = () =>
  readdirSync(ROWS_DIR)
    .filter(file => /^[a-z]{2}\.txt$/.test(file))
    .map(file => file.slice(0, 2).toUpperCase())
    .sort();

/** The rows of these countries, and a line for each that is malformed. */
export function readRows(countryCodes = countriesWithRows()) {
  const rows: Row[] = [];
  const problems: string[] = [];
  for (const countryCode of countryCodes) {
    const lines = readFileSync(rowFile(countryCode), "utf8").split(/\r?\n/);
    for (const [index, line] of lines.entries()) {
      if (!line.trim()) continue;
      const fields = line.split("|");
      const { data, error } = rowSchema.safeParse(
        Object.fromEntries(fields.map((field, at) => [FIELDS[at], field])),
      );
      if (data) rows.push({ ...data, countryCode, line: index + 1 });
      else
        problems.push(
          `${countryCode.toLowerCase()}:${index + 1} ${fields[0]}: malformed ${String(error.issues[0]?.path[0] ?? "line")}`,
        );
    }
  }
  return { rows, problems };
}
