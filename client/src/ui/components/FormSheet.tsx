import { type ReactNode, useState } from "react";
import Button from "./Button";
import DiscardDialog from "./DiscardDialog";
import Sheet from "./Sheet";

interface Props {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** Closing then asks first. */
  isChanged: boolean;
  canSave?: boolean;
  /** Without it, the sheet has no Save button. */
  onSave?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a Save button, which loses nothing typed without asking. */
export default function FormSheet({
  saveLabel = "Save",
  isChanged,
  canSave = true,
  onSave,
  onClose,
  children,
  ...heading
}: Props) {
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Sheet
      {...heading}
      onClose={() => (isChanged ? setLeaving(true) : onClose())}
      footer={
        onSave && (
          <Button label={saveLabel} disabled={!canSave} onPress={onSave} />
        )
      }
    >
      {children}
      {isLeaving && (
        <DiscardDialog onKeep={() => setLeaving(false)} onDiscard={onClose} />
      )}
    </Sheet>
  );
}
