import { useAtom } from "jotai";
import Check from "lucide-react-native/icons/check";
import ListChecks from "lucide-react-native/icons/list-checks";
import { findPosition } from "@/services/location";
import MenuSheet from "@/ui/components/MenuSheet";
import { showToast } from "@/ui/toast";
import { orderAtom } from "./filters";

const ORDERS = ["newest", "name", "city", "distance"] as const;

interface Props {
  onSelect: () => void;
  onClose: () => void;
}

export default function SortSheet({ onSelect, onClose }: Props) {
  const [order, setOrder] = useAtom(orderAtom);

  async function sortBy(by: (typeof ORDERS)[number]) {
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
        ...ORDERS.map(by => ({
          title: `Sort by ${by === "distance" ? "distance from me" : by}`,
          ...(by === order.by && { icon: Check, tone: "accent" as const }),
          onPress: () => sortBy(by),
        })),
      ]}
    />
  );
}
