import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Writes the text as a JSON file and opens the share sheet on it. */
export async function saveFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });
}
