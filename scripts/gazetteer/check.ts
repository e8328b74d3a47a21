// Checks the gazetteer's rows against a table of articles' positions.
import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { loadArticles } from "./articles";
import { type Row, readRows, rowFile } from "./rowFiles";
import { describeRow, findRowProblems } from "./rowProblems";

const USAGE = `Usage: node scripts/run.mjs scripts/gazetteer/check.ts ARTICLES.tsv.gz [COUNTRY...] [--mark] [--all]
  --mark  mark unconfirmed rows approximate, and unmark confirmed ones
  --all   also list the rows that are marked already`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { mark: { type: "boolean" }, all: { type: "boolean" } },
});
const [articleFile, ...countries] = positionals;
if (!articleFile) {
  console.error(USAGE);
  process.exit(2);
}

function setCheck(row: Row, check: string[]) {
  const file = rowFile(row.countryCode);
  const lines = readFileSync(file, "utf8").split(/\r?\n/);
  const fields = lines[row.line - 1]?.split("|").slice(0, 8) ?? [];
  lines[row.line - 1] = [...fields, ...check].join("|");
  writeFileSync(file, lines.join("\n"));
}

const { rows, problems } = readRows(
  countries.length > 0 ? countries.map(code => code.toUpperCase()) : undefined,
);
problems.push(...findRowProblems(rows));
const doubtAbout = loadArticles(articleFile, rows);
const counts = { confirmed: 0, approximate: 0, unconfirmed: 0 };
for (const row of rows) {
  const doubt = doubtAbout(row);
  const isMarked = row.check === "~";
  if (values.mark && isMarked !== Boolean(doubt))
    setCheck(row, doubt ? ["~"] : []);
  const state = !doubt
    ? "confirmed"
    : isMarked || values.mark
      ? "approximate"
      : "unconfirmed";
  counts[state] += 1;
  if (state === "unconfirmed" || (doubt && values.all))
    console.log(`${describeRow(row)}: ${doubt}`);
}
for (const problem of problems) console.log(problem);
console.log(
  `${rows.length} rows: ${counts.confirmed} confirmed, ${counts.approximate} approximate, ${counts.unconfirmed} unconfirmed; ${problems.length} problems`,
);
process.exitCode = counts.unconfirmed + problems.length > 0 ? 1 : 0;
