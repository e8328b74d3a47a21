/**
 * Stores text that came from outside the app. It resolves once that text is
 * safe from a kill, or to false if it is not.
 */
export type ReceiveShare = (text: string) => Promise<boolean>;

/** The text of an address that ends in `add?text=…`. A browser's share may part it in three. */
export function textToAdd(url: string): string | undefined {
  const query = /^(?:savedplaces:\/\/)?\/?add\/?\?([^#]*)/i.exec(url)?.[1];
  const given = new URLSearchParams(query);
  const text = given.get("text") ?? "";
  const unlessInText = (name: string) =>
    text.includes(given.get(name) ?? "") ? "" : given.get(name);
  const parts = [unlessInText("title"), text, unlessInText("url")];
  return [...new Set(parts.filter(Boolean))].join("\n") || undefined;
}

/** A file that another app hands over, as opposed to text or a link. */
export const isFileUri = (text: string) => /^(?:file|content):\/\//.test(text);
