import { useAtom } from "jotai";
import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import Building from "lucide-react-native/icons/building";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { findPosition } from "@/services/location";
import MenuSheet from "@/ui/components/MenuSheet";
import { useTheme } from "@/ui/theme";
import { showToast } from "@/ui/toast";
import { orderAtom } from "./filters";

const ORDERS = [
  ["newest", Clock],
  ["name", ArrowDownAZ],
  ["city", Building],
  ["distance", LocateFixed],
] as const;

interface Props {
  onSelect: () => void;
  onClose: () => void;
}

export default function SortSheet({ onSelect, onClose }: Props) {
  const { ink } = useTheme().colors.hues.accent;
  const [order, setOrder] = useAtom(orderAtom);

  async function sortBy(by: (typeof ORDERS)[number][0]) {
    if (by !== "distance") return setOrder({ by });
    const from = await findPosition(true);
    if (from) setOrder({ by, from });
    else showToast("Your position isn't available. Allow location to use it.");
  }

  return (
    <MenuSheet
      title="Sort and select"
      onClose={onClose}
      items={[
        { title: "Select places", icon: ListChecks, onPress: onSelect },
        ...ORDERS.map(([by, icon]) => ({
          title: `Sort by ${by === "distance" ? "distance from me" : by}`,
          icon,
          ...(by === order.by && {
            tone: "accent" as const,
            trailing: <Check size={18} color={ink} />,
          }),
          onPress: () => sortBy(by),
        })),
      ]}
    />
  );
}
