import { keyOf, type Listing, type NameIndex, runTogether } from "./nameIndex";
import { doubtOfWhere, type TypedWord } from "./query";

/** The typed words, of which every answer's name holds at least one. */
function anchorsOf(index: NameIndex, query: TypedWord[]): TypedWord[] {
  const nameWord = query.find(
    word =>
      !word.senses &&
      !word.isOpen &&
      !word.isPart &&
      word.text.length > 2 &&
      word.areas.length === 0 &&
      !index.whereWords.has(word.text),
  );
  if (nameWord) return [nameWord];
  const words = query.filter(word => !word.isFiller || word.isOpen);
  return words.length > 0 ? words : query;
}

/** The places that may fit, by a quick look at their letters. */
export function findCandidates(index: NameIndex, query: TypedWord[]) {
  const telling = query.filter(word => !word.senses && !word.isPart);
  const found = new Set<Listing>();
  const holdsAll = (listing: Listing) => {
    for (let at = 0; at < telling.length; at++) {
      const word = telling[at] as TypedWord;
      if (
        !listing.letters.includes(word.stem) &&
        doubtOfWhere(word, listing) === Infinity
      )
        return false;
    }
    return true;
  };
  const collect = (stem: string) => {
    const listings = index.listings.get(keyOf(stem)) ?? [];
    for (let at = 0; at < listings.length; at++) {
      const listing = listings[at] as Listing;
      if (listing.letters.includes(stem) && holdsAll(listing))
        found.add(listing);
    }
  };
  for (const anchor of anchorsOf(index, query)) collect(anchor.stem);
  // A name of short words, or one typed in pieces: "el co", "tian an men".
  if (query.length > 1) collect(runTogether(query.map(word => word.text)));
  return [...found];
}
