import {
  chmodSync,
  copyFileSync,
  mkdtempSync,
  rmSync,
  statSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import sqlite, { type Statement } from "node-sqlite3-wasm";

/** This SQLite leaves finalizing to its caller, so `close` does it. */
function connect(file: string, readOnly: boolean) {
  const db = new sqlite.Database(file, { readOnly });
  const statements: Statement[] = [];
  return {
    exec: (sql: string) => db.exec(sql),
    prepare(sql: string) {
      const statement = db.prepare(sql);
      statements.push(statement);
      return statement;
    },
    close() {
      for (const statement of statements) statement.finalize();
      db.close();
    },
  };
}
export type Database = ReturnType<typeof connect>;

/** Fills a new file in one transaction. After a failure the file is of no use. */
export async function writeDatabase(
  file: string,
  fill: (db: Database) => Promise<void>,
) {
  const db = connect(file, false);
  try {
    db.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF;
      PRAGMA cache_size = -32000; BEGIN`);
    await fill(db);
    db.exec("COMMIT");
  } finally {
    db.close();
  }
  // This SQLite keeps its files from other users, whatever the umask.
  chmodSync(file, statSync(dirname(file)).mode & 0o666);
}

export function openDatabase(file: string): Database {
  // This SQLite locks by making a folder beside the path that it is given, so
  // a path of our own lets replicas share the file and survives a kill.
  const folder = mkdtempSync(join(tmpdir(), "saved-places-"));
  const link = process.platform === "win32" ? copyFileSync : symlinkSync;
  link(resolve(file), join(folder, "index"));
  const db = connect(join(folder, "index"), true);
  db.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -16000");
  return {
    ...db,
    close() {
      db.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
