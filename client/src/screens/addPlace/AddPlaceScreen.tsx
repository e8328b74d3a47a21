import { toPoint } from "@saved-places/common/coordinates";
import type { LinkReading } from "@saved-places/common/wire/links";
import { useState } from "react";
import { addPlace } from "@/domain/places/changes";
import { EMPTY_DRAFT, fitName } from "@/domain/places/draft";
import type { ScreenProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { findLocality } from "@/services/locality";
import Segmented from "@/ui/components/Segmented";
import LinkField from "./LinkField";
import PlaceForm from "./PlaceForm";
import { usePlaceDraft } from "./usePlaceDraft";

const MODES = [
  { value: "link", label: "Paste link" },
  { value: "manual", label: "Manual" },
] as const;

export default function AddPlaceScreen({
  route: { params },
}: ScreenProps<"AddPlace">) {
  const [id] = useState(newId);
  const [mode, setMode] = useState(
    params?.mode === "manual" ? "manual" : "link",
  );
  const [link, setLink] = useState("");
  /** The text whose place is in the form. */
  const [readLink, setReadLink] = useState<string>();
  const location = useState("");
  const state = usePlaceDraft(
    {
      ...EMPTY_DRAFT,
      point: toPoint(Number(params?.lat), Number(params?.lng)),
    },
    true,
  );

  async function fill(reading: Exclude<LinkReading, { type: "unreadable" }>) {
    if (readLink === link) return;
    const point = reading.type === "place" ? reading : undefined;
    // Google's points in mainland China are offset by hundreds of metres.
    const isOffset =
      point?.isFromGoogle && (await findLocality(point)).countryCode === "CN";
    state.setPin(point, {
      ...fitName(reading.name ?? ""),
      address: reading.address,
      sourceUrl: reading.url,
      isPinMoved: undefined,
      isPinApproximate: isOffset || undefined,
    });
    location[1](reading.type === "lookup" ? reading.query : "");
    setReadLink(link);
  }

  return (
    <PlaceForm
      title="Add Place"
      placeId={id}
      state={state}
      location={location}
      hidesFields={mode === "link" && readLink !== link}
      toChange={fields => addPlace(id, fields)}
    >
      <Segmented
        label="How to add"
        options={MODES}
        value={mode}
        onChange={setMode}
      />
      {mode === "link" && (
        <LinkField
          text={link}
          onType={setLink}
          onRead={fill}
          onManual={() => setMode("manual")}
        />
      )}
    </PlaceForm>
  );
}
