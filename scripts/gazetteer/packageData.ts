import { readFileSync } from "node:fs";

export const readPackageText = (path: string) =>
  readFileSync(`node_modules/${path}`, "utf8");

export const readPackageTable = (path: string): Record<string, string>[] =>
  JSON.parse(readPackageText(path));

/** A file of ours beside the rows: fields parted by `|`, with `#` comments. */
export const readTable = (name: string) =>
  readFileSync(`common/src/gazetteer/towns/${name}`, "utf8")
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith("#"))
    .map(line => line.split("|"));
