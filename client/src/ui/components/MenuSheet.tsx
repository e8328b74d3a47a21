import type { ReactNode } from "react";
import { View } from "react-native";
import type { Icon } from "@/ui/icon";
import type { HueName } from "@/ui/tokens/colors";
import Row from "./Row";
import Sheet from "./Sheet";

export interface MenuItem {
  title: string;
  detail?: string;
  icon?: Icon;
  tone?: HueName;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  /** Also called just before the chosen item's `onPress`. */
  onClose: () => void;
  /** Above the items. */
  children?: ReactNode;
}

export default function MenuSheet({ items, children, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {items.map((item, index) => (
          <Row
            key={index}
            flush
            trailing={null}
            {...item}
            onPress={() => {
              sheet.onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
