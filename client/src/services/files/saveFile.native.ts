import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { type FileName, fileTypeOf } from "./fileTypes";

/** Writes the text as a file and opens the share sheet on it. */
export async function saveFile(name: FileName, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, fileTypeOf(name));
}
