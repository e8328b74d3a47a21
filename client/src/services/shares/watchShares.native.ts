import { joinShare } from "@saved-places/common/links/findLinks";
import { addEventListener, getInitialURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { AppState } from "react-native";
import { diagnostics } from "@/services/diagnostics";
import { isFileUri, type ReceiveShare, textToAdd } from "./source";

// The "resolved" calls of expo-sharing would fetch whatever was shared.
const readPayloads = () =>
  joinShare(
    getSharedPayloads()
      .filter(({ shareType }) => shareType === "text" || shareType === "url")
      .map(({ value }) => value)
      .filter(value => !isFileUri(value)),
  );

export function watchShares(receive: ReceiveShare): () => void {
  /** Received, and not yet cleared from the system. */
  let held: string | undefined;

  async function collect() {
    const text = readPayloads();
    if (!text || text === held) return;
    held = text;
    // A newer share may have taken this one's place while it was stored.
    if (!(await receive(text)) || readPayloads() !== text) return;
    clearSharedPayloads();
    held = undefined;
  }

  function check(url?: string | null) {
    const text = textToAdd(url ?? "");
    if (text) void receive(text);
    collect().catch(error => diagnostics.capture(error, "share-read"));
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
