import { BUILT_IN } from "@/domain/categories/builtIn";
import { categoryNamedIn } from "@/domain/categories/categoryNamedIn";
import { suggestCategory } from "@/domain/categories/suggestCategory";
import type { PlacedRow } from "./placedRow";

/** From what the place is known to be, or else from its name and its lists. */
export function guessCategory({ best, kind, name, lists }: PlacedRow): string {
  const known = suggestCategory(best?.kind ?? "");
  if (known !== BUILT_IN.other.id) return known;
  return (
    categoryNamedIn(kind) ||
    categoryNamedIn(name) ||
    categoryNamedIn(lists.join(", ")) ||
    suggestCategory(kind?.toLowerCase() ?? "")
  );
}
