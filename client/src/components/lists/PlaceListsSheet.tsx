import { useAtomValue } from "jotai";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { View } from "react-native";
import {
  isSameList,
  listsOf,
  setOnList,
  spelledAsIn,
} from "@/domain/lists/lists";
import { counted, formatCount } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { placesByIdAtom } from "@/store/atoms";
import { listsAtom } from "@/store/lists";
import Button from "@/ui/components/Button";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import TickRow from "@/ui/components/TickRow";
import ListNameDialog from "./ListNameDialog";

interface Props {
  placeIds: readonly string[];
  onClose: () => void;
}

/** Puts one place or a selection on lists, and takes it off them. */
export default function PlaceListsSheet({ placeIds: chosen, onClose }: Props) {
  const commit = useCommit();
  const lists = useAtomValue(listsAtom);
  const placesById = useAtomValue(placesByIdAtom);
  // A place that leaves the list in view, or a list that it leaves empty, can be put back.
  const [placeIds] = useState(chosen);
  const [names, setNames] = useState(() => lists.map(list => list.name));
  const [isNaming, setNaming] = useState(false);
  const own = useMemo(
    () => listsOf(placeIds.flatMap(id => placesById.get(id) ?? [])),
    [placeIds, placesById],
  );
  const countIn = (among: typeof lists, name: string) =>
    among.find(list => isSameList(list.name, name))?.count ?? 0;
  const subject = counted(placeIds.length, "place");

  function set(name: string, isOn: boolean) {
    if (!names.includes(name)) setNames([name, ...names]);
    const notice = `${subject} ${isOn ? "put on" : "taken off"} ${name}`;
    commit(setOnList(placeIds, name, isOn), {
      notice: placeIds.length > 1 ? notice : undefined,
    });
  }

  return (
    <Sheet
      title="Lists"
      subtitle={
        placeIds.length > 1 ? subject : placesById.get(placeIds[0] ?? "")?.name
      }
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        <Row
          flush
          icon={Plus}
          tone="accent"
          title="New list"
          trailing={null}
          onPress={() => setNaming(true)}
        />
        {names.map(name => {
          const count = countIn(own, name);
          const isOn = count === placeIds.length;
          return (
            <TickRow
              key={name}
              flush
              title={name}
              value={
                count > 0 && !isOn
                  ? `${formatCount(count)} of these`
                  : counted(countIn(lists, name), "place")
              }
              isOn={isOn}
              onPress={() => set(name, !isOn)}
            />
          );
        })}
      </View>
      {isNaming && (
        <ListNameDialog
          onSave={name => set(spelledAsIn(lists, name), true)}
          onClose={() => setNaming(false)}
        />
      )}
    </Sheet>
  );
}
