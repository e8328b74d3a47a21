import { listsSchema } from "@/domain/places/schema";
import TextDialog from "@/ui/components/TextDialog";

interface Props {
  /** The name to change; without one, the list is new. */
  name?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export default function ListNameDialog({ name, onSave, onClose }: Props) {
  return (
    <TextDialog
      title={name ? "Rename list" : "New list"}
      label="List name"
      text={name}
      problemOf={typed =>
        listsSchema.element.safeParse(typed).error?.issues[0]?.message
      }
      onSave={typed => typed !== name && onSave(typed)}
      onClose={onClose}
    />
  );
}
