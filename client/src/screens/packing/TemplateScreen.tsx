import { useAtomValue } from "jotai";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { deleteTemplate, editTemplate } from "@/domain/packing/changes";
import { missingItems, templateNameProblem } from "@/domain/packing/items";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { packingTemplatesAtom } from "@/store/atoms";
import Card from "@/ui/components/Card";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import TextDialog from "@/ui/components/TextDialog";
import ItemEntry from "./ItemEntry";
import ItemRow from "./ItemRow";

export default function TemplateScreen({
  navigation,
  route,
}: ScreenProps<"PackingTemplate">) {
  const { templateId: id } = route.params;
  const commit = useCommit();
  const template = useAtomValue(packingTemplatesAtom).find(
    each => each.id === id,
  );
  const [isRenaming, setRenaming] = useState(false);
  if (!template)
    return (
      <Page>
        <PageHeader
          title="This template was deleted"
          onBack={navigation.goBack}
        />
      </Page>
    );

  const { name, items } = template;
  const setItems = (next: string[], notice?: string) =>
    commit(editTemplate(id, { items: next }), { notice }).ok;

  function remove() {
    navigation.goBack();
    commit(deleteTemplate(id), { notice: `Deleted ${name}` });
  }

  return (
    <Page>
      <PageHeader
        title={name}
        subtitle={counted(items.length, "item")}
        onBack={navigation.goBack}
      >
        <IconButton
          icon={Pencil}
          label="Rename template"
          onPress={() => setRenaming(true)}
        />
        <IconButton icon={Trash} label="Delete template" onPress={remove} />
      </PageHeader>
      <PageBody>
        <Card flush>
          {items.map((text, index) => (
            <ItemRow
              key={index}
              text={text}
              listed={items}
              onEdit={edited =>
                setItems(
                  items.map((each, at) => (at === index ? edited : each)),
                )
              }
              onRemove={() =>
                setItems(
                  items.filter((_, at) => at !== index),
                  `Removed ${text}`,
                )
              }
            />
          ))}
          <ItemEntry
            onAdd={texts => setItems([...items, ...missingItems(items, texts)])}
          />
        </Card>
      </PageBody>
      {isRenaming && (
        <TextDialog
          title="Rename template"
          label="Name"
          text={name}
          problemOf={templateNameProblem}
          onClose={() => setRenaming(false)}
          onSave={next => commit(editTemplate(id, { name: next }))}
        />
      )}
    </Page>
  );
}
