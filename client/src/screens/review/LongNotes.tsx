import { useState } from "react";
import { MAX_NOTE_LENGTH } from "@/domain/data/fields";
import type { Entry } from "@/domain/exchange/entries";
import { counted, formatCount } from "@/domain/wording";
import Card from "@/ui/components/Card";
import Row from "@/ui/components/Row";
import EntriesSheet from "./EntriesSheet";

interface Props {
  entries: readonly Entry[];
}

/** Names the places whose note is longer than a place can hold. */
export default function LongNotes({ entries }: Props) {
  const [isOpen, setOpen] = useState(false);
  if (entries.length === 0) return null;
  const title = `${counted(entries.length, "note is", "notes are")} cut to ${formatCount(MAX_NOTE_LENGTH)} characters`;
  return (
    <Card flush>
      <Row
        title={title}
        detail="Keep the original for the rest"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <EntriesSheet
          title={title}
          entries={entries}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}
