import type { LatLng } from "@saved-places/common/geo";
import { useMemo, useState } from "react";
import { isPastedList } from "@/domain/exchange/readers/pastedList";
import { type BoxText, readBox } from "@/domain/places/boxText";
import { findingOfWords } from "@/domain/places/form/finding";
import type { FormControl } from "./usePlaceForm";

/**
 * The one box's text. Coordinates in it move the pin as they are typed. A text
 * that `wasShared` is for the link reader, even with no link in it.
 */
export function useBox(
  { form, dispatch }: FormControl,
  initialText = "",
  wasShared = false,
) {
  const [typed, setText] = useState<string>();
  const text = typed ?? initialText;
  const isAsShared = wasShared && typed === undefined;
  const takesLists = !form.saved && !wasShared;
  const content = useMemo((): BoxText => {
    if (isAsShared) return { kind: "link", text: text.trim() };
    return takesLists && isPastedList(text)
      ? { kind: "list", text }
      : readBox(text);
  }, [text, isAsShared, takesLists]);

  function type(next: string) {
    setText(next);
    const read = readBox(next);
    const point = read.kind === "coordinates" ? read.point : undefined;
    // Clearing the box keeps its pin. Editing it into nonsense does not.
    if (read.kind === "empty" && form.coordinates)
      dispatch({ type: "pin", point: form.coordinates });
    else dispatch({ type: "coordinates", point });
  }

  /** The box's words or coordinates give way to a pin set by hand. */
  function setPin(point: LatLng) {
    const words =
      content.kind === "words" ? findingOfWords(content.words) : undefined;
    if (content.kind !== "link") setText("");
    dispatch({ type: "pin", point, words });
  }

  return { text, content, isAsShared, type, setPin, clear: () => setText("") };
}
export type Box = ReturnType<typeof useBox>;
