import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Route from "lucide-react-native/icons/route";
import ApproximateBanner from "@/components/exactSpot/ApproximateBanner";
import ExactSpotButton from "@/components/exactSpot/ExactSpotButton";
import type { PlaceDraft } from "@/domain/places/form/draft";
import type { Spot } from "@/domain/shares/exactSpot";
import type { SharedPlace } from "@/domain/shares/sharedPlace";
import Banner from "@/ui/components/Banner";

interface Props {
  draft: PlaceDraft;
  shared?: SharedPlace;
  onSpot: (spot: Spot) => void;
}

function describeSource({ best, url }: SharedPlace) {
  if (best)
    return best.kind === "address"
      ? "Found by its address."
      : "Found by its name.";
  return url && "Filled in from your map app.";
}

/** How far the pin can be trusted, and the way to a better one. */
export default function PinBanner({ draft, shared, onSpot }: Props) {
  return (
    <>
      {shared?.isRoute && (
        <Banner
          hue="neutral"
          icon={Route}
          title="This link is a route"
          message="The place here is its destination."
        />
      )}
      {draft.isPinApproximate && (
        <ApproximateBanner place={draft} onFound={onSpot} />
      )}
      {shared && draft.point && !draft.isPinApproximate && (
        <Banner
          hue="accent"
          icon={CircleCheck}
          title={draft.name ? "Ready to save" : "Give it a name"}
          message={describeSource(shared)}
        />
      )}
      {shared && !draft.point && (
        <Banner
          hue="caution"
          icon={MapPinOff}
          title="This place needs a pin"
          message="Nothing in it says just where it is."
        >
          <ExactSpotButton place={draft} onFound={onSpot} />
        </Banner>
      )}
    </>
  );
}
