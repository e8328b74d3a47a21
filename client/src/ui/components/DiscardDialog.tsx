import Dialog from "./Dialog";

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export default function DiscardDialog({ onDiscard, onKeep }: Props) {
  return (
    <Dialog
      isDestructive
      title="Discard your changes?"
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={onKeep}
      onConfirm={onDiscard}
    />
  );
}
