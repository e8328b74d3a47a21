import { useState } from "react";
import Dialog from "@/ui/components/Dialog";
import Field from "@/ui/components/Field";

interface Props {
  /** The name to change; without one, the template is new. */
  name?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export default function TemplateNameDialog({ name, onSave, onClose }: Props) {
  const [typed, setTyped] = useState(name ?? "");
  const [error, setError] = useState<string>();

  function save() {
    if (!typed.trim()) return setError("Enter a name.");
    onClose();
    onSave(typed.trim());
  }

  return (
    <Dialog
      title={name === undefined ? "New template" : "Rename template"}
      confirmLabel={name === undefined ? "Create" : "Save"}
      onConfirm={save}
      onCancel={onClose}
    >
      <Field
        label="Name"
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
