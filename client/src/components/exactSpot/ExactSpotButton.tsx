import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { useState } from "react";
import { Keyboard } from "react-native";
import {
  pageToOpen,
  type Spot,
  type Unsettled,
} from "@/domain/shares/exactSpot";
import { diagnostics } from "@/services/diagnostics";
import Button from "@/ui/components/Button";
import ExactSpotSheet from "./ExactSpotSheet";

interface Props {
  place: Unsettled;
  onFound: (spot: Spot) => void;
}

/** Nothing is drawn for a place with no link, name or address to look for. */
export default function ExactSpotButton({ place, onFound }: Props) {
  const [isOpen, setOpen] = useState(false);
  const page = pageToOpen(place);
  if (!page) return null;

  function open() {
    Keyboard.dismiss();
    diagnostics.note({ category: "action", message: "getExactSpot" });
    setOpen(true);
  }

  return (
    <>
      <Button
        label="Get the exact spot"
        icon={MapPinCheck}
        tone="strong"
        size="medium"
        onPress={open}
      />
      {isOpen && (
        <ExactSpotSheet
          page={page}
          pin={place.point}
          onDone={spot => {
            setOpen(false);
            if (spot) onFound(spot);
          }}
        />
      )}
    </>
  );
}
