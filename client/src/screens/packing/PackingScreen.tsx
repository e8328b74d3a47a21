import { useAtomValue } from "jotai";
import { packingTemplatesAtom } from "@/store/atoms";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";

export default function PackingScreen() {
  const templates = useAtomValue(packingTemplatesAtom);
  return (
    <Page>
      <PageHeader title="Packing" />
      <PageBody>
        {templates.map(template => (
          <Row key={template.id} title={template.name} />
        ))}
      </PageBody>
    </Page>
  );
}
