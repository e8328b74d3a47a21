import { copyFileSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import type { LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import sqlite from "node-sqlite3-wasm";
import { cellsAround } from "./cells";

export interface IndexRow extends GeocodeHit {
  /** Its names as folded words, the main one first, parted by "|". */
  names: string;
  /** The words of where it is: street, towns, region and country. */
  context: string;
  population: number;
}

const CANDIDATES = 24;
const NAMESAKES = 80;
const quoted = (words: string[]) => words.map(word => `"${word}"`).join(" ");

export function openIndex(file: string) {
  // This SQLite locks by making a folder beside the path that it is given, so
  // a path of our own lets replicas share the file and survives a kill.
  const folder = mkdtempSync(join(tmpdir(), "saved-places-"));
  const link = process.platform === "win32" ? copyFileSync : symlinkSync;
  link(resolve(file), join(folder, "index"));
  const db = new sqlite.Database(join(folder, "index"), { readOnly: true });
  db.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -64000");

  // Rows are stored most important first, so no query has to sort.
  const select = (ids: string) =>
    db.prepare(
      `SELECT json_group_array(json(row)) AS rows FROM places WHERE id IN (${ids})`,
    );
  const byName = select(
    `SELECT id FROM names WHERE name = ? LIMIT ${NAMESAKES}`,
  );
  const byWords = select(
    `SELECT rowid FROM words WHERE words MATCH ? LIMIT ${CANDIDATES}`,
  );
  const rows = (statement: typeof byName, value: string): IndexRow[] =>
    JSON.parse(String(statement.all([value])[0]?.rows));

  return {
    named: (words: string[]) => rows(byName, words.join(" ")),
    /** Rows that hold every word, the first in a name and the last as a prefix. */
    holding(words: string[], near?: LatLng) {
      const area = near
        ? ` AND cell: (${cellsAround(near)
            .map(cell => `"${cell}"`)
            .join(" OR ")})`
        : "";
      const terms =
        words.length > 1
          ? `names: ${quoted(words.slice(0, 1))} AND (${quoted(words.slice(1))}*)`
          : `names: ${quoted(words)}*`;
      return rows(byWords, terms + area);
    },
    close() {
      byName.finalize();
      byWords.finalize();
      db.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
export type PlaceIndex = ReturnType<typeof openIndex>;
