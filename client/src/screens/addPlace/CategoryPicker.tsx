import { foldText } from "@saved-places/common/fold";
import { useAtomValue } from "jotai";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { deleteCategory, nameCategory } from "@/domain/categories/changes";
import { categorySchema } from "@/domain/categories/schema";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { useCommit } from "@/hooks/useCommit";
import { newId } from "@/services/ids";
import { categoriesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Chip from "@/ui/components/Chip";
import ChipRow from "@/ui/components/ChipRow";
import Dialog from "@/ui/components/Dialog";
import Field from "@/ui/components/Field";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  value: string;
  onChange: (categoryId: string) => void;
}

export default function CategoryPicker({ value, onChange }: Props) {
  const commit = useCommit();
  const categories = useAtomValue(categoriesAtom);
  const lookOf = useCategoryLook();
  const [naming, setNaming] = useState<{
    id: string;
    name: string;
    error?: string;
  }>();
  // The chosen one leads the row, to be in sight, but a tap does not shuffle it.
  const [leadId, setLeadId] = useState<string>();
  const leads = ({ id }: { id: string }) => Number(id === (leadId ?? value));
  const own = categories.find(
    category => category.id === value && !category.isBuiltIn,
  );

  function save({ id, name }: { id: string; name: string }) {
    const isTaken = categories.some(
      other => other.id !== id && foldText(other.name) === foldText(name),
    );
    const error = isTaken
      ? "You already have this category."
      : categorySchema.shape.name.safeParse(name.trim()).error?.issues[0]
          ?.message;
    if (error) return setNaming({ id, name, error });
    setNaming(undefined);
    if (commit(nameCategory(id, name.trim())).ok) onChange(id);
  }

  function remove() {
    setNaming(undefined);
    commit(deleteCategory(value), {
      notice: "Category deleted; its places are now in Other",
    });
  }

  return (
    <View style={{ gap: space.sm }}>
      <Text variant="label">Category</Text>
      <ChipRow bleeds>
        {[...categories]
          .sort((a, b) => leads(b) - leads(a))
          .map(({ id, name }) => (
            <Chip
              key={id}
              kind="choice"
              label={name}
              icon={lookOf(id).icon}
              iconColor={lookOf(id).hue.ink}
              isOn={id === value}
              onPress={() => {
                setLeadId(leadId ?? value);
                onChange(id);
              }}
            />
          ))}
        <Chip
          kind="choice"
          role="button"
          label="New category"
          icon={Plus}
          isOn={false}
          onPress={() => setNaming({ id: newId(), name: "" })}
        />
      </ChipRow>
      {own && (
        <Button
          label="Edit category"
          icon={Pencil}
          tone="link"
          size="medium"
          onPress={() => setNaming(own)}
        />
      )}
      {naming && (
        <Dialog
          title={naming.id === value ? "Edit category" : "New category"}
          confirmLabel="Save category"
          onConfirm={() => save(naming)}
          onCancel={() => setNaming(undefined)}
        >
          <Field
            label="Category name"
            autoFocus
            value={naming.name}
            error={naming.error}
            onChangeText={name => setNaming({ id: naming.id, name })}
          />
          {naming.id === value && (
            <Button
              label="Delete category"
              tone="danger"
              size="medium"
              onPress={remove}
            />
          )}
        </Dialog>
      )}
    </View>
  );
}
