import type { Bytes } from "@/domain/exchange/readers/zip";

export const openPicked = ({
  file = new Blob(),
}: {
  uri: string;
  file?: Blob;
}): Bytes => ({
  size: file.size,
  read: async (start, end) =>
    new Uint8Array(await file.slice(start, end).arrayBuffer()),
});
