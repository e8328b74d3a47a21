import { useAtomValue } from "jotai";
import { useEffect, useReducer } from "react";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { type PlaceForm, reduceForm } from "@/domain/places/form/reducer";
import { draftOf, pointToLocate } from "@/domain/places/form/values";
import { findLocality } from "@/services/locality";
import { categoriesByIdAtom } from "@/store/atoms";

/** The form's reducer, with the pin's city and country looked up as it moves. */
export function usePlaceForm(initial: PlaceForm) {
  const [form, dispatch] = useReducer(reduceForm, initial);
  const categories = useAtomValue(categoriesByIdAtom);
  const point = pointToLocate(form);

  useEffect(() => {
    if (!point) return;
    let isWanted = true;
    void findLocality(point).then(found => {
      if (isWanted)
        dispatch({ type: "locality", locality: { ...found, point } });
    });
    return () => {
      isWanted = false;
    };
  }, [point]);

  const draft = draftOf(form);
  // The form remembers a deleted category, so Undo brings the choice back.
  if (!categories.has(draft.categoryId)) draft.categoryId = BUILT_IN.other.id;
  return { form, draft, dispatch };
}
export type FormControl = ReturnType<typeof usePlaceForm>;
