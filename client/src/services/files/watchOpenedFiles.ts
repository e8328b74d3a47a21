import type { OpenFile } from "./pickFile";

/** A browser is handed no files by other apps. */
export const watchOpenedFiles = (_receive: (uri: string) => void) => () => {};

export const openCopy = async (_uri: string): Promise<OpenFile | undefined> =>
  undefined;
