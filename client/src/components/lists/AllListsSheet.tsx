import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import ListFilter from "lucide-react-native/icons/list-filter";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";
import NewTripSheet from "@/components/NewTripSheet";
import { removeList, renameList, spelledAsIn } from "@/domain/lists/lists";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { listsAtom } from "@/store/lists";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import ListNameDialog from "./ListNameDialog";

interface Props {
  /** The lists that are filtered by. */
  chosen: readonly string[];
  onChange: (chosen: readonly string[]) => void;
  onClose: () => void;
}

/** Every list, and what can be done with one. */
export default function AllListsSheet({ chosen, onChange, onClose }: Props) {
  const navigation = useNavigation();
  const commit = useCommit();
  const lists = useAtomValue(listsAtom);
  const [name, setName] = useState<string>();
  const [step, setStep] = useState<"rename" | "trip">();

  if (name === undefined)
    return (
      <Sheet title="Lists" onClose={onClose}>
        <View>
          {lists.map(list => (
            <Row
              key={list.name}
              flush
              title={list.name}
              detail={counted(list.count, "place")}
              onPress={() => setName(list.name)}
            />
          ))}
        </View>
      </Sheet>
    );
  if (step === "trip")
    return (
      <NewTripSheet
        source={{ type: "list", name }}
        onClose={onClose}
        onCreated={tripId => navigation.navigate("TripEditor", { tripId })}
      />
    );

  const others = chosen.filter(other => other !== name);
  const rename = (typed: string) => {
    const rest = lists.filter(list => list.name !== name);
    const newName = spelledAsIn(rest, typed);
    const isJoined = rest.some(list => list.name === newName);
    commit(renameList(name, newName), {
      notice: `${name} ${isJoined ? "joined with" : "renamed to"} ${newName}`,
    });
    if (chosen.includes(name)) onChange([...new Set([...others, newName])]);
    onClose();
  };
  const remove = () => {
    commit(removeList(name), { notice: `${name} removed. Its places stay.` });
    onChange(others);
    onClose();
  };
  const show = () => {
    onChange([name]);
    onClose();
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <View>
        <Row
          flush
          icon={ListFilter}
          title="Show its places"
          trailing={null}
          onPress={show}
        />
        <Row
          flush
          icon={Route}
          title="Start a trip"
          detail="Its unvisited places go on the backup list"
          onPress={() => setStep("trip")}
        />
        <Row
          flush
          icon={Pencil}
          title="Rename"
          trailing={null}
          onPress={() => setStep("rename")}
        />
        <Row
          flush
          icon={Trash}
          tone="danger"
          title="Remove list"
          detail="Its places stay saved"
          trailing={null}
          onPress={remove}
        />
      </View>
      {step === "rename" && (
        <ListNameDialog
          name={name}
          onSave={rename}
          onClose={() => setStep(undefined)}
        />
      )}
    </Sheet>
  );
}
