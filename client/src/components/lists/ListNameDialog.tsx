import { useState } from "react";
import { listsSchema } from "@/domain/places/schema";
import Dialog from "@/ui/components/Dialog";
import Field from "@/ui/components/Field";

interface Props {
  /** The name to change; without one, the list is new. */
  name?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export default function ListNameDialog({ name, onSave, onClose }: Props) {
  const [typed, setTyped] = useState(name ?? "");
  const [error, setError] = useState<string>();

  function save() {
    const parsed = listsSchema.element.safeParse(typed.trim());
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);
    onClose();
    if (parsed.data !== name) onSave(parsed.data);
  }

  return (
    <Dialog
      title={name ? "Rename list" : "New list"}
      confirmLabel={name ? "Save" : "Create"}
      onConfirm={save}
      onCancel={onClose}
    >
      <Field
        label="List name"
        isRequired
        autoFocus
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
