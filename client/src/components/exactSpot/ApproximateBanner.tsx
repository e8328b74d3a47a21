import Crosshair from "lucide-react-native/icons/crosshair";
import type { Spot, Unsettled } from "@/domain/shares/exactSpot";
import Banner from "@/ui/components/Banner";
import ExactSpotButton from "./ExactSpotButton";

interface Props {
  place: Unsettled;
  onFound: (spot: Spot) => void;
}

export default function ApproximateBanner({ place, onFound }: Props) {
  return (
    <Banner
      hue="caution"
      icon={Crosshair}
      title="This pin is approximate"
      message="It may be kilometres off the real place."
    >
      <ExactSpotButton place={place} onFound={onFound} />
    </Banner>
  );
}
