import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Luggage from "lucide-react-native/icons/luggage";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { createTemplate } from "@/domain/packing/changes";
import { templateNameProblem } from "@/domain/packing/items";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { newId } from "@/services/ids";
import { packingTemplatesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import EmptyState from "@/ui/components/EmptyState";
import IconTile from "@/ui/components/IconTile";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";
import TextDialog from "@/ui/components/TextDialog";

export default function PackingScreen() {
  const navigation = useNavigation();
  const commit = useCommit();
  const templates = useAtomValue(packingTemplatesAtom);
  const [newTemplateId, setNewTemplateId] = useState<string>();
  const open = (templateId: string) =>
    navigation.navigate("PackingTemplate", { templateId });
  return (
    <Page>
      <PageHeader
        title="Packing"
        subtitle={
          templates.length > 0
            ? counted(templates.length, "template")
            : undefined
        }
      >
        <Button
          label="New template"
          icon={Plus}
          size="pill"
          onPress={() => setNewTemplateId(newId())}
        />
      </PageHeader>
      <PageBody>
        {templates.length === 0 && (
          <EmptyState
            icon={Luggage}
            title="No templates yet"
            message="List what you always take. Then open a trip and tap the suitcase to use it."
          />
        )}
        {templates.map(({ id, name, items }) => (
          <Card key={id} flush>
            <Row
              leading={<IconTile icon={Luggage} />}
              title={name}
              detail={counted(items.length, "item")}
              onPress={() => open(id)}
            />
          </Card>
        ))}
      </PageBody>
      {newTemplateId && (
        <TextDialog
          title="New template"
          label="Name"
          problemOf={templateNameProblem}
          onClose={() => setNewTemplateId(undefined)}
          onSave={name =>
            commit(createTemplate(newTemplateId, name)).ok &&
            open(newTemplateId)
          }
        />
      )}
    </Page>
  );
}
