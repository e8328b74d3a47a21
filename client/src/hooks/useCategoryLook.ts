import { useAtomValue } from "jotai";
import Bed from "lucide-react-native/icons/bed";
import Camera from "lucide-react-native/icons/camera";
import Landmark from "lucide-react-native/icons/landmark";
import MapPin from "lucide-react-native/icons/map-pin";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Ticket from "lucide-react-native/icons/ticket";
import TrainFront from "lucide-react-native/icons/train-front";
import Trees from "lucide-react-native/icons/trees";
import Utensils from "lucide-react-native/icons/utensils";
import { useCallback } from "react";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { categoriesByIdAtom } from "@/store/atoms";
import type { Icon } from "@/ui/icon";
import { useTheme } from "@/ui/theme";
import { type Hue, lightColors } from "@/ui/tokens/colors";
import { hueOfColor } from "@/ui/tokens/customHue";

const CATEGORY_ICONS = new Map<string, Icon>([
  ["camera", Camera],
  ["utensils", Utensils],
  ["landmark", Landmark],
  ["trees", Trees],
  ["ticket", Ticket],
  ["shopping-bag", ShoppingBag],
  ["bed", Bed],
  ["train-front", TrainFront],
  ["map-pin", MapPin],
]);

export interface CategoryLook {
  name: string;
  icon: Icon;
  /** For the current theme. */
  hue: Hue;
  /** The light theme's ink, which carries white on a map pin. */
  pinColor: string;
}

/** Gives the name, icon and colours of a category, by its id. */
export function useCategoryLook(): (categoryId: string) => CategoryLook {
  const categories = useAtomValue(categoriesByIdAtom);
  const { colors } = useTheme();
  return useCallback(
    categoryId => {
      const { name, icon, color } =
        categories.get(categoryId) ?? BUILT_IN.other;
      return {
        name,
        icon: CATEGORY_ICONS.get(icon) ?? MapPin,
        hue: hueOfColor(color, colors),
        pinColor: hueOfColor(color, lightColors).ink,
      };
    },
    [categories, colors],
  );
}
