import { type ReceiveShare, textToAdd } from "./source";

// Read now, because the navigator replaces an address that it does not know.
let waiting = textToAdd(location.pathname + location.search);

export function watchShares(receive: ReceiveShare): () => void {
  if (waiting) void receive(waiting);
  waiting = undefined;
  return () => {};
}
