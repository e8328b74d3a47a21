import { useState } from "react";
import { describeRoughPins, placeUrl } from "@/domain/map/mapLinks";
import type { Place } from "@/domain/places/schema";
import Button from "@/ui/components/Button";
import MapAppSheet from "./MapAppSheet";

interface Props {
  place: Place;
}

export default function OpenPlaceButton({ place }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Open in map app"
        tone="neutral"
        size="medium"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MapAppSheet
          title="Open in map app"
          warning={describeRoughPins([place])}
          targetsFor={app => [{ url: placeUrl(app, place) }]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
