import type { TravelMode } from "@saved-places/common/wire/route";
import BusFront from "lucide-react-native/icons/bus-front";
import Car from "lucide-react-native/icons/car";
import Footprints from "lucide-react-native/icons/footprints";
import TrainFront from "lucide-react-native/icons/train-front";
import Segmented from "@/ui/components/Segmented";

export const MODE_LOOKS = {
  walk: { label: "Walk", icon: Footprints },
  drive: { label: "Drive", icon: Car },
  transit: { label: "Transit", icon: BusFront },
  typed: { label: "Train or flight", icon: TrainFront },
};
const OPTIONS = (["walk", "drive"] as const).map(value => ({
  value,
  ...MODE_LOOKS[value],
}));

interface Props {
  label: string;
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}

export default function TravelModeField(props: Props) {
  return <Segmented options={OPTIONS} {...props} />;
}
