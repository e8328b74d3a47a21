/** Only Android's backup has a limit of its own. */
export const systemBackup = {
  needsExport: (): boolean => false,
  noteExport() {},
};
