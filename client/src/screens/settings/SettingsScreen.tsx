import Upload from "lucide-react-native/icons/upload";
import { useExportData } from "@/hooks/useExportData";
import Card from "@/ui/components/Card";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";

export default function SettingsScreen() {
  const exportData = useExportData();
  return (
    <Page>
      <PageHeader title="Settings" />
      <PageBody>
        <Card flush>
          <Row
            icon={Upload}
            title="Export data"
            detail="Save everything to one file"
            onPress={exportData}
          />
        </Card>
      </PageBody>
    </Page>
  );
}
