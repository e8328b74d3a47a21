import MapIcon from "lucide-react-native/icons/map";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { sharePlaces } from "@/actions/sharePlaces";
import { counted } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import Sheet from "@/ui/components/Sheet";
import ShareChoices from "./ShareChoices";

/** Android cannot pass a much longer message to another app. */
const MAX_MESSAGE_PLACES = 100;

interface Props {
  placeIds: readonly string[];
  onClose: () => void;
}

export default function SharePlacesSheet({ placeIds, onClose }: Props) {
  const share = useAction({ sharePlaces });
  const isTooLong = placeIds.length > MAX_MESSAGE_PLACES;
  return (
    <Sheet
      title="Share places"
      subtitle={counted(placeIds.length, "place")}
      onClose={onClose}
    >
      <ShareChoices
        choices={[
          {
            title: "Text",
            detail: isTooLong
              ? `Up to ${MAX_MESSAGE_PLACES} places`
              : "Names, notes and links, for a message",
            icon: MessageSquareText,
            disabled: isTooLong,
            share: () => share(placeIds, "text"),
          },
          {
            title: "Map file",
            detail: "The pins, for another map app",
            icon: MapIcon,
            share: () => share(placeIds, "map"),
          },
        ]}
      />
    </Sheet>
  );
}
