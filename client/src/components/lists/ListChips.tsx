import { useAtomValue } from "jotai";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListIcon from "lucide-react-native/icons/list";
import { useState } from "react";
import { cutText } from "@/domain/wording";
import { toggled } from "@/hooks/useSelection";
import { listsAtom } from "@/store/lists";
import Chip from "@/ui/components/Chip";
import AllListsSheet from "./AllListsSheet";

const MOST_CHIPS = 12;
const MOST_LETTERS = 30;

interface Props {
  chosen: readonly string[];
  onChange: (chosen: readonly string[]) => void;
}

/** Nothing is shown to someone who keeps no lists. */
export default function ListChips({ chosen, onChange }: Props) {
  const lists = useAtomValue(listsAtom);
  const [isOpen, setOpen] = useState(false);
  if (lists.length === 0) return null;
  const shown = lists.filter(
    ({ name }, at) => at < MOST_CHIPS || chosen.includes(name),
  );
  return (
    <>
      <Chip
        role="button"
        label="Lists"
        icon={Ellipsis}
        isOn={chosen.length > 0}
        onPress={() => setOpen(true)}
      />
      {shown.map(({ name }) => (
        <Chip
          key={name}
          label={
            name.length > MOST_LETTERS
              ? `${cutText(name, MOST_LETTERS)}…`
              : name
          }
          icon={ListIcon}
          isOn={chosen.includes(name)}
          onPress={() => onChange(toggled(chosen, name))}
        />
      ))}
      {isOpen && (
        <AllListsSheet
          chosen={chosen}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
