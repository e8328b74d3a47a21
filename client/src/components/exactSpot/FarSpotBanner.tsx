import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { Spot } from "@/domain/shares/exactSpot";
import { formatDistance } from "@/domain/wording";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";

interface Props {
  spot: Spot;
  pin: LatLng;
  onUse: () => void;
}

export default function FarSpotBanner({ spot, pin, onUse }: Props) {
  return (
    <Banner
      hue="caution"
      title="This may be another place"
      message={`${spot.name ?? "That spot"} is ${formatDistance(distanceMeters(spot.point, pin))} from your pin.`}
    >
      <Button
        label="Use it anyway"
        tone="floating"
        size="medium"
        onPress={onUse}
      />
    </Banner>
  );
}
