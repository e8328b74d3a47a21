import { prepareSearch } from "@saved-places/common/gazetteer";
import { type ComponentProps, useEffect } from "react";
import { Keyboard, Platform } from "react-native";
import SearchBox from "@/ui/components/SearchBox";

const LINE_LENGTH = 34;

type Props = Omit<ComponentProps<typeof SearchBox>, "label">;

/** The one box: it takes a name, an address, a link or coordinates. */
export default function PlaceBox(props: Props) {
  // A failed load shows when the search finds nothing, and is tried again then.
  useEffect(() => void prepareSearch().catch(() => {}), []);
  const isLong = props.value.length > LINE_LENGTH || props.value.includes("\n");
  return (
    // A one-line field would drop the line breaks of pasted text.
    <SearchBox
      label="Search, or paste a link or coordinates"
      placeholder="Kyoto, Louvre, an address…"
      multiline
      numberOfLines={isLong ? 3 : 1}
      submitBehavior="blurAndSubmit"
      // react-native-web knows only the older name of `submitBehavior`.
      {...(Platform.OS === "web" && { blurOnSubmit: true })}
      onSubmitEditing={Keyboard.dismiss}
      {...props}
    />
  );
}
