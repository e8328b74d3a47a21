import { type Change, editRecords } from "@/domain/data/change";
import { editPlaces } from "@/domain/places/changes";
import { BUILT_IN, BUILT_IN_CATEGORIES } from "./builtIn";

/** Adds one of the user's own categories, or renames it. */
export const nameCategory =
  (id: string, name: string): Change =>
  (data, { now }) => {
    const { categories } = data;
    if (categories.some(category => category.id === id))
      return {
        ...data,
        categories: editRecords(categories, [id], () => ({ name })),
      };
    const { color } =
      BUILT_IN_CATEGORIES[categories.length % BUILT_IN_CATEGORIES.length] ??
      BUILT_IN.other;
    const added = {
      id,
      name,
      icon: BUILT_IN.other.icon,
      color,
      isBuiltIn: false,
      updatedAt: now,
    };
    return { ...data, categories: [...categories, added] };
  };

/** Its places move to Other. */
export const deleteCategory =
  (id: string): Change =>
  (data, context) => {
    const placeIds = data.places
      .filter(place => place.categoryId === id)
      .map(place => place.id);
    return {
      ...editPlaces(placeIds, { categoryId: BUILT_IN.other.id })(data, context),
      categories: data.categories.filter(category => category.id !== id),
    };
  };
