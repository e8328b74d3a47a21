import { atom } from "jotai";
import { listsOf } from "@/domain/lists/lists";
import { placesAtom } from "./atoms";

export const listsAtom = atom(get => listsOf(get(placesAtom)));
