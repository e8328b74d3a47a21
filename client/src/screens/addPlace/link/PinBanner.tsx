import CircleCheck from "lucide-react-native/icons/circle-check";
import Crosshair from "lucide-react-native/icons/crosshair";
import type { PlaceDraft } from "@/domain/places/form/draft";
import type { SharedPlace } from "@/services/shares/findSharedPlace";
import Banner from "@/ui/components/Banner";

interface Props {
  draft: PlaceDraft;
  shared?: SharedPlace;
  hasMatches: boolean;
}

/** How far the pin can be trusted. */
export default function PinBanner({ draft, shared, hasMatches }: Props) {
  if (draft.isPinApproximate)
    return (
      <Banner
        hue="caution"
        icon={Crosshair}
        title="This pin is approximate"
        message={
          hasMatches
            ? "Move it, confirm it or choose a match."
            : "Move it, confirm it or save it as it is."
        }
      />
    );
  if (!shared) return null;
  return draft.point ? (
    <Banner
      hue="accent"
      icon={CircleCheck}
      title={draft.name ? "Ready to save" : "Give it a name"}
      message={
        shared.best
          ? "Found by a search, so check the pin."
          : "Filled in from your map app."
      }
    />
  ) : (
    <Banner
      hue="caution"
      icon={Crosshair}
      title="This link doesn't say where it is"
      message={
        hasMatches
          ? "Choose a match, search or drop a pin."
          : "Search for it, or drop a pin."
      }
    />
  );
}
