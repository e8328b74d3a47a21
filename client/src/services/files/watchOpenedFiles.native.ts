import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, getInitialURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { AppState } from "react-native";
import { diagnostics } from "@/services/diagnostics";
import { isFileUri } from "@/services/shares/source";
import { openPicked } from "./openPicked.native";
import type { OpenFile } from "./pickFile";

function sharedUri() {
  const payloads = getSharedPayloads();
  // A file beside a link, such as a place's contact card, is not what was meant.
  if (payloads.some(({ shareType }) => shareType === "url")) return undefined;
  // Android calls a shared CSV "text", so only its address shows that it is a file.
  return payloads.find(({ value }) => isFileUri(value))?.value;
}

/** Shared, and not yet cleared from the system. */
let held: string | undefined;

/** Calls back with each file that is shared to the app, or opened with it. */
export function watchOpenedFiles(receive: (uri: string) => void): () => void {
  function check(url?: string | null) {
    try {
      if (url && isFileUri(url)) return receive(url);
      const uri = sharedUri();
      if (!uri || uri === held) return;
      held = uri;
      receive(uri);
    } catch (error) {
      diagnostics.capture(error, "share-read");
    }
  }

  void getInitialURL().then(check, () => check());
  const listeners = [
    addEventListener("url", ({ url }) => check(url)),
    AppState.addEventListener("change", state => state === "active" && check()),
  ];
  return () => {
    for (const listener of listeners) listener.remove();
  };
}

/**
 * Reads from a copy: another app's file cannot be read in parts on Android, and
 * iOS deletes it once the share is cleared. A copy into a folder keeps its name.
 */
export async function openCopy(uri: string): Promise<OpenFile | undefined> {
  try {
    const folder = new Directory(Paths.cache, "opened");
    if (folder.exists) folder.delete();
    folder.create();
    const original = new File(uri);
    await original.copy(folder);
    // iOS has put a copy of its own in the app's documents.
    if (uri.includes("/Documents/Inbox/")) original.delete();
    const [copy] = folder.list();
    return copy && { name: copy.name, ...openPicked(copy) };
  } finally {
    if (sharedUri() === uri) clearSharedPayloads();
    held = undefined;
  }
}
