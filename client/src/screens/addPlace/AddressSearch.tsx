import { parseCoordinates } from "@saved-places/common/coordinates";
import { useAtomValue } from "jotai";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Keyboard } from "react-native";
import { lastViewAtom } from "@/components/map/lastView";
import { geocoder } from "@/services/geocoder";
import Card from "@/ui/components/Card";
import Row from "@/ui/components/Row";
import SearchBox from "@/ui/components/SearchBox";
import Text from "@/ui/components/Text";
import { useLatestAnswer } from "./useLatestAnswer";
import type { DraftState } from "./usePlaceDraft";

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

interface Props {
  state: DraftState;
  error?: string;
}

export default function AddressSearch({
  state: { draft, setPin, chooseMatch },
  error,
}: Props) {
  const lastView = useAtomValue(lastViewAtom);
  const [text, setText] = useState("");
  const typedPoint = parseCoordinates(text);
  // Typed coordinates are stale once the pin has been put elsewhere.
  const isStale =
    typedPoint &&
    (typedPoint.lat !== draft.point?.lat || typedPoint.lng !== draft.point.lng);
  const query =
    typedPoint || text.trim().length < MIN_QUERY_LENGTH ? "" : text.trim();
  const { answer } = useLatestAnswer(query, DEBOUNCE_MS, words =>
    geocoder.search(words, draft.point ?? lastView),
  );
  const cause = answer?.hasFailed ? "No connection." : "No match.";

  function type(next: string) {
    setText(next);
    const point = parseCoordinates(next);
    // Coordinates that were edited into nonsense must not leave their old pin.
    if (point || (typedPoint && !isStale))
      setPin(point, { address: undefined });
  }

  return (
    <>
      <SearchBox
        label="Location"
        hidesLabel={false}
        isRequired
        placeholder="Address or coordinates"
        value={isStale ? "" : text}
        onChangeText={type}
        error={error}
      />
      {query !== "" && !answer?.hits.length && (
        <Text role="status" variant="meta" tone="secondary">
          {answer ? `${cause} Drop a pin, or type coordinates.` : "Searching…"}
        </Text>
      )}
      {answer?.hits.length ? (
        <Card flush>
          {answer.hits.map((hit, index) => (
            <Row
              key={index}
              icon={MapPin}
              title={hit.name}
              detail={hit.address}
              onPress={() => {
                Keyboard.dismiss();
                setText("");
                chooseMatch(hit);
              }}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}
