export interface TextPiece {
  text: string;
  /** Set when the piece is a web address. */
  url?: string;
}

/** Only web addresses, so that a note can never open another kind of link. */
const ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>"“”«»、。，（）「」]+/gi;
const count = (text: string, mark: string) => text.split(mark).length - 1;

/** Drops the sentence's punctuation, but keeps a bracket that the address opened. */
function trimAddress(found: string): string {
  const address = found.replace(/[.,;:!?'’*\]]+$/, "");
  return address.endsWith(")") && count(address, ")") > count(address, "(")
    ? trimAddress(address.slice(0, -1))
    : address;
}

export function splitAtLinks(text: string): TextPiece[] {
  const pieces: TextPiece[] = [];
  let end = 0;
  for (const found of text.matchAll(ADDRESS)) {
    const address = trimAddress(found[0]);
    if (!/^(?:https?:\/\/|www\.)./i.test(address)) continue;
    pieces.push(
      { text: text.slice(end, found.index) },
      {
        text: address,
        url: /^www/i.test(address)
          ? `https://${address}`
          : address.replace(/^https?/i, scheme => scheme.toLowerCase()),
      },
    );
    end = found.index + address.length;
  }
  pieces.push({ text: text.slice(end) });
  return pieces.filter(piece => piece.text !== "");
}
