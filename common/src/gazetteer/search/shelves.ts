import { createPace, forEachPaced } from "../../pace";
import type { Entry } from "../entry";
import { spell } from "./spelling";

const WORD_BREAK = /[ '’(-]/;

interface Shelf {
  towns: Entry[];
  opening?: Promise<void>;
}

/**
 * Small towns are most of the gazetteer and are seldom asked for. So they wait
 * here, under the first two letters of each word, until a query begins so.
 */
export class Shelves {
  private readonly byLetters = new Map<string, Shelf>();
  /** Saves spelling out the same first three letters again. */
  private readonly byStart = new Map<string, Shelf>();
  private readonly taken = new Set<Entry>();

  add(town: Entry): void {
    const { name } = town;
    const words = WORD_BREAK.test(name) ? name.split(WORD_BREAK) : [name];
    for (let at = 0; at < words.length; at++) {
      const start = words[at]?.slice(0, 3) ?? "";
      (this.byStart.get(start) ?? this.shelfFor(start)).towns.push(town);
    }
  }

  private shelfFor(start: string): Shelf {
    const letters = spell(start)[0]?.slice(0, 2) ?? "";
    const shelf = this.byLetters.get(letters) ?? { towns: [] };
    this.byLetters.set(letters, shelf);
    this.byStart.set(start, shelf);
    return shelf;
  }

  /** Hands over each town once, of those that these spelled words could name. */
  open(words: string[], take: (town: Entry) => void) {
    return Promise.all(
      words.map(word => {
        const shelf = word.length > 2 && this.byLetters.get(word.slice(0, 2));
        if (!shelf) return undefined;
        shelf.opening ??= forEachPaced(shelf.towns, createPace(), town => {
          if (this.taken.has(town)) return;
          this.taken.add(town);
          take(town);
        });
        return shelf.opening;
      }),
    );
  }
}
