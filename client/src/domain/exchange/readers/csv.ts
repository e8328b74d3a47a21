import { foldText } from "@saved-places/common/fold";
import { forEachPaced, type Pace, partOf } from "@saved-places/common/pace";
import Papa from "papaparse";
import { MAX_PLACES } from "@/domain/data/limits";
import { REFUSALS, Refusal } from "@/domain/exchange/refusals";
import {
  addRow,
  emptyReading,
  fileTitle,
  type Reading,
  type Row,
  toInstant,
} from "@/domain/exchange/row";
import {
  type Columns,
  findColumns,
  findOwnColumns,
  hasPosition,
  isLineOrArea,
  noteOwnColumns,
  readFields,
} from "./fields";
import { isTotal, startsWithDay } from "./headings";

const SEPARATORS = [",", ";", "\t", "|"];
/** A title or a list's description may stand above the header. */
const ROWS_ABOVE_HEADER = 30;
const HEADER_SEARCH_CHARS = 16_384;
const OVERLONG_LINE = /^[^\n]{250000}/m;
/** A line drawn across a sheet, or the fence around a table copied from a chat. */
const RULE = /^[-=_*`]{3,}(?:csv)?$/;
const FAVORITES_LIST =
  /^(?:favou?rite places|favou?rites|favoriten|lieblingsorte|lieux (?:favoris|preferes)|(?:lugares|sitios|locais) favoritos|luoghi preferiti|お気に入りの場所)$/;

export interface Header {
  separator: string;
  /** Counted from 0, blank rows included. */
  row: number;
  cells: string[];
  columns: Columns;
  isTakeoutList: boolean;
  isMapstr: boolean;
}

const withPlainLineEnds = (text: string) => text.replace(/\r+\n?/g, "\n");
const isBlank = (cells: string[]) => cells.every(cell => !cell.trim());

function describeHeader(cells: string[]) {
  const columns = findColumns(cells);
  // Takeout translates every title but this one.
  const isTakeoutList =
    cells[2] === "URL" &&
    cells.length <= 5 &&
    !columns.name?.[0] &&
    Object.keys(columns).every(field => /name|note|link|tags/.test(field));
  if (isTakeoutList) {
    columns.name = [0];
    columns.note = cells[4] ? [1, 4] : [1, ...(columns.note ?? [])];
  }
  // With no other name, "Location" is what the place is called.
  if (!columns.name && columns.location) {
    columns.name = columns.location;
    delete columns.location;
  }
  return { columns, isTakeoutList, isMapstr: cells.includes("userComment") };
}

/** The row that names the most columns, with the separator that gives it. */
export function findHeader(text: string): Header | undefined {
  const start = withPlainLineEnds(text.slice(0, HEADER_SEARCH_CHARS));
  let best: Header | undefined;
  let mostFields = 0;
  for (const separator of SEPARATORS)
    Papa.parse<string[]>(start, {
      delimiter: separator,
      newline: "\n",
      preview: ROWS_ABOVE_HEADER,
    }).data.forEach((cells, row) => {
      const header = { separator, row, cells, ...describeHeader(cells) };
      const { name, address, link } = header.columns;
      const fields = Object.keys(header.columns).length;
      if (fields <= mostFields) return;
      if (!(name || address || link || hasPosition(header.columns))) return;
      best = header;
      mostFields = fields;
    });
  return best;
}

function parseBody(
  text: string,
  header: Header,
  pace: Pace,
): Promise<string[][]> {
  if (OVERLONG_LINE.test(text)) throw new Refusal(REFUSALS.tooWide);
  const body: string[][] = [];
  const headerText = header.cells.join();
  let row = 0;
  function take({ data: cells, errors }: Papa.ParseStepResult<string[]>) {
    if (row++ <= header.row || isBlank(cells)) return;
    if (errors.length > 0) throw new Refusal(REFUSALS.brokenQuote(row));
    // Its values would land in the wrong columns.
    if (!isBlank(cells.slice(header.cells.length)))
      throw new Refusal(REFUSALS.extraCells(row));
    if (cells[0] === header.cells[0] && cells.join() === headerText) return;
    if (body.push(cells) > MAX_PLACES) throw new Refusal(REFUSALS.tooMany);
  }
  return new Promise((resolve, reject) =>
    Papa.parse<string[]>(text, {
      delimiter: header.separator,
      newline: "\n",
      // Its fast mode splits the whole text before any limit can stop it.
      fastMode: false,
      step(parsed, parser) {
        take(parsed);
        if (!pace.isDue()) return;
        parser.pause();
        pace
          .rest(0)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(body),
    }),
  );
}

/** Mapstr writes local time, month first: "7/25/22 8:15". */
function mapstrInstant(text = "") {
  const [month, day, year, hour = 0, minute = 0] = (
    text.match(/\d{1,4}/g) ?? []
  ).map(Number);
  return month && month <= 12 && day && year
    ? new Date(2000 + (year % 100), month - 1, day, hour, minute).toISOString()
    : toInstant(text);
}

/** A sum below the places, or a day's title that has a row to itself. */
function isSheetHeading({ name, point, address, link }: Row, cells: string[]) {
  if (!name || point || address || link) return false;
  const isAlone =
    cells.length > 1 && cells.filter(cell => cell.trim()).length === 1;
  return isTotal(name) || (isAlone && (startsWithDay(name) || RULE.test(name)));
}

/** A Takeout list, Mapstr's table or a spreadsheet. */
export async function readCsv(
  text: string,
  path: string,
  pace: Pace,
): Promise<Reading> {
  const header = findHeader(text);
  if (!header) throw new Refusal(REFUSALS.noHeader);
  const { columns, isTakeoutList, isMapstr } = header;
  const title = fileTitle(path);
  const ownList = title && !isMapstr ? [title] : [];
  const isFavorite = isTakeoutList && FAVORITES_LIST.test(foldText(title));
  const ownColumns = findOwnColumns(header.cells, columns);
  const reading = emptyReading();
  await forEachPaced(
    await parseBody(withPlainLineEnds(text), header, pace),
    pace,
    cells => {
      const row = readFields(
        columns,
        cells,
        isMapstr ? mapstrInstant : undefined,
      );
      if (isSheetHeading(row, cells)) {
        reading.skipped.heading += 1;
        return;
      }
      noteOwnColumns(row, ownColumns, cells);
      if (isTakeoutList || row.lists.length === 0)
        row.lists = [...ownList, ...row.lists];
      if (isFavorite) row.isFavorite = true;
      if (!row.point && isLineOrArea(columns, cells))
        reading.skipped.shape += 1;
      else addRow(reading, row);
    },
  );
  return reading;
}

/** Undefined unless the text is a sound table with a column of names. */
export async function readCopiedCells(text: string, pace: Pace) {
  const header = findHeader(text);
  if (
    header?.separator !== "\t" ||
    header.cells.length < 2 ||
    !header.columns.name
  )
    return undefined;
  return readCsv(text, "", partOf(pace, 0, 0)).catch(error => {
    if (error instanceof Refusal) return undefined;
    throw error;
  });
}
