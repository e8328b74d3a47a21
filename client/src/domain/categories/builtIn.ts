import type { Category } from "./schema";

const builtIn = (n: number, name: string, icon: string, color: string) => ({
  id: `00000000-0000-4000-8000-00000000000${n}`,
  name,
  icon,
  color,
  isBuiltIn: true,
});

export const BUILT_IN = {
  sights: builtIn(1, "Sights", "camera", "#B84933"),
  food: builtIn(2, "Food & drink", "utensils", "#A65E00"),
  culture: builtIn(3, "Culture", "landmark", "#086DD2"),
  nature: builtIn(4, "Nature", "trees", "#0C7A7A"),
  activity: builtIn(5, "Activity", "ticket", "#C519A5"),
  shopping: builtIn(6, "Shopping", "shopping-bag", "#197E46"),
  stay: builtIn(7, "Stay", "bed", "#6D3BE0"),
  transport: builtIn(8, "Transport", "train-front", "#373737"),
  other: builtIn(9, "Other", "map-pin", "#6C6C6C"),
} satisfies Record<string, Category>;

export const BUILT_IN_CATEGORIES: readonly Category[] = Object.values(BUILT_IN);

export function withBuiltIns(categories: readonly Category[]) {
  const missing = BUILT_IN_CATEGORIES.filter(
    ({ id }) => !categories.some(category => category.id === id),
  );
  return missing.length > 0 ? [...missing, ...categories] : categories;
}
