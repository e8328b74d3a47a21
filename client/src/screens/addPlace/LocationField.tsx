import { parseCoordinates } from "@saved-places/common/coordinates";
import { formatPoint } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useAtomValue } from "jotai";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Keyboard } from "react-native";
import { lastViewAtom } from "@/components/map/lastView";
import MiniMap from "@/components/map/MiniMap";
import PinPicker from "@/components/map/PinPicker";
import { fitName } from "@/domain/places/draft";
import { geocoder } from "@/services/geocoder";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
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
  typed: string;
  onType: (text: string) => void;
  error?: string;
}

export default function LocationField({
  state: { draft, edit, setPin },
  typed,
  onType,
  error,
}: Props) {
  const lastView = useAtomValue(lastViewAtom);
  const [isPicking, setPicking] = useState(false);
  const query =
    typed.trim().length < MIN_QUERY_LENGTH || parseCoordinates(typed)
      ? ""
      : typed.trim();
  const { answer: hits } = useLatestAnswer(query, DEBOUNCE_MS, text =>
    geocoder.search(text, draft.point ?? lastView),
  );

  function type(text: string) {
    onType(text);
    const point = parseCoordinates(text);
    // Coordinates that were edited into nonsense must not leave their old pin.
    if (point || parseCoordinates(typed)) setPin(point, { address: undefined });
  }

  function choose({ name, address, city, countryCode, ...point }: GeocodeHit) {
    Keyboard.dismiss();
    onType("");
    setPin(point, {
      address,
      city,
      countryCode,
      name: draft.name || fitName(name).name,
    });
  }

  return (
    <>
      <SearchBox
        label="Location"
        hidesLabel={false}
        isRequired
        placeholder="Address or coordinates"
        value={typed}
        onChangeText={type}
        error={error}
      />
      {query !== "" && !hits?.length && (
        <Text role="status" variant="meta" tone="secondary">
          {hits
            ? "No match, or no connection. Drop a pin, or type coordinates."
            : "Searching…"}
        </Text>
      )}
      {hits?.length ? (
        <Card flush>
          {hits.map((hit, index) => (
            <Row
              key={index}
              icon={MapPin}
              title={hit.name}
              detail={hit.address}
              onPress={() => choose(hit)}
            />
          ))}
        </Card>
      ) : null}
      {draft.isPinApproximate && (
        <Banner
          hue="caution"
          title="This pin is approximate"
          message="Move it, confirm it or choose a match."
          trailing={
            <Button
              label="Confirm pin"
              tone="floating"
              size="medium"
              onPress={() => edit({ isPinApproximate: undefined })}
            />
          }
        />
      )}
      {draft.point && (
        <MiniMap point={draft.point} categoryId={draft.categoryId} />
      )}
      <Row
        flush
        title={draft.point ? formatPoint(draft.point) : "No pin yet"}
        trailing={
          <Button
            label={draft.point ? "Move pin" : "Drop a pin"}
            icon={MapPin}
            tone="neutral"
            size="pill"
            onPress={() => {
              Keyboard.dismiss();
              setPicking(true);
            }}
          />
        }
      />
      {isPicking && (
        <PinPicker
          initial={draft.point}
          categoryId={draft.categoryId}
          onClose={() => setPicking(false)}
          onPick={point => {
            setPicking(false);
            onType("");
            if (point === draft.point) edit({ isPinApproximate: undefined });
            else setPin(point);
          }}
        />
      )}
    </>
  );
}
