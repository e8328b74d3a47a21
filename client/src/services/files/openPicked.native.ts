import { File, FileMode } from "expo-file-system";
import type { Bytes } from "@/domain/exchange/readers/zip";

export function openPicked({ uri }: { uri: string }): Bytes {
  const file = new File(uri);
  return {
    size: file.size,
    // `File.slice` would load the whole file.
    async read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
