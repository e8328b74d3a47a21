import BusFront from "lucide-react-native/icons/bus-front";
import Car from "lucide-react-native/icons/car";
import Footprints from "lucide-react-native/icons/footprints";
import TrainFront from "lucide-react-native/icons/train-front";
import type { Leg } from "@/domain/schedule/legs";
import type { Icon } from "@/ui/icon";

export const MODE_ICONS: Record<Leg["mode"], Icon> = {
  walk: Footprints,
  transit: BusFront,
  drive: Car,
  typed: TrainFront,
};
