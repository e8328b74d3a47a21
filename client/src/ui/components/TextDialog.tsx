import { useState } from "react";
import Dialog from "./Dialog";
import Field from "./Field";

interface Props {
  title: string;
  label: string;
  /** The text to change; without one, something new is made. */
  text?: string;
  /** Why the trimmed text cannot be saved. */
  problemOf: (text: string) => string | undefined;
  onSave: (text: string) => void;
  onClose: () => void;
}

export default function TextDialog({
  title,
  label,
  text,
  problemOf,
  onSave,
  onClose,
}: Props) {
  const [typed, setTyped] = useState(text ?? "");
  const [error, setError] = useState<string>();

  function save() {
    const problem = problemOf(typed.trim());
    if (problem) return setError(problem);
    onClose();
    onSave(typed.trim());
  }

  return (
    <Dialog
      title={title}
      confirmLabel={text === undefined ? "Create" : "Save"}
      onConfirm={save}
      onCancel={onClose}
    >
      <Field
        label={label}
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
