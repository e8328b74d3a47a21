import { useNavigation } from "@react-navigation/native";
import { deleteTrip } from "@/domain/trips/changes";
import { useCommit } from "@/hooks/useCommit";
import { useEditor } from "@/screens/tripEditor/editor";
import Dialog from "@/ui/components/Dialog";

export default function DeleteTripDialog() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { plan, show } = useEditor();
  const { id, name } = plan.trip;
  return (
    <Dialog
      isDestructive
      title={`Delete ${name}?`}
      message="Its days and its packing list go with it. Its places stay saved."
      confirmLabel="Delete"
      onCancel={() => show()}
      onConfirm={() => {
        show();
        navigation.goBack();
        commit(deleteTrip(id), { notice: `Deleted ${name}` });
      }}
    />
  );
}
