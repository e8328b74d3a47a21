/**
 * Stores text that came from outside the app. It resolves once that text is
 * safe from a kill, or to false if it is not.
 */
export type ReceiveShare = (text: string) => Promise<boolean>;

/** The text of an address that ends in `add?text=…`. */
export function textToAdd(url: string): string | undefined {
  const query = /^(?:savedplaces:\/\/)?\/?add\/?\?([^#]*)/i.exec(url)?.[1];
  return new URLSearchParams(query).get("text") || undefined;
}

/** A file that another app hands over, as opposed to text or a link. */
export const isFileUri = (text: string) => /^(?:file|content):\/\//.test(text);
