import { useIsFocused } from "@react-navigation/native";
import { format } from "date-fns/format";
import { useAtomValue } from "jotai";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, useState } from "react";
import { restoreData } from "@/actions/restoreData";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
import { dataAtom } from "@/store/atoms";
import { dataStoreAtom } from "@/store/connection";
import Dialog from "@/ui/components/Dialog";
import Divider from "@/ui/components/Divider";
import Row, { ROW_TEXT_INSET } from "@/ui/components/Row";

export default function RestoreRow() {
  const restore = useAction({ restoreData });
  const store = useAtomValue(dataStoreAtom);
  const data = useAtomValue(dataAtom);
  const isFocused = useIsFocused();
  const [madeAt, setMadeAt] = useState<string | null>(null);
  const [isAsking, setAsking] = useState(false);

  // biome-ignore lint/correctness/useExhaustiveDependencies: any change of the data can be an import, in this tab or another
  useEffect(() => {
    if (isFocused) store.restorePointTime().then(setMadeAt, () => {});
  }, [store, data, isFocused]);

  async function confirm() {
    setAsking(false);
    announceCommit(await restore(), {
      notice: "Restored your data from before the import",
    });
  }

  if (!madeAt) return null;
  const date = format(madeAt, "d MMM yyyy");
  return (
    <>
      <Divider inset={ROW_TEXT_INSET} />
      <Row
        icon={RotateCcw}
        title="Restore earlier data"
        detail={`As it was before the import on ${date}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title="Restore earlier data?"
          message={`Everything goes back to how it was before the import on ${date}. Your changes since then go too.`}
          confirmLabel="Restore"
          isDestructive
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
