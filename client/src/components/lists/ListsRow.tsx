import ListIcon from "lucide-react-native/icons/list";
import { useState } from "react";
import type { Place } from "@/domain/places/schema";
import Row from "@/ui/components/Row";
import PlaceListsSheet from "./PlaceListsSheet";

interface Props {
  place: Place;
}

export default function ListsRow({ place }: Props) {
  const [isOpen, setOpen] = useState(false);
  const names = place.lists?.join(", ");
  return (
    <>
      <Row
        flush
        icon={ListIcon}
        title={names || "Add to a list"}
        detail={names && "Change lists"}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PlaceListsSheet placeIds={[place.id]} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
