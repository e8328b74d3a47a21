import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useExportData } from "@/hooks/useExportData";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";

interface Props {
  onRetry: () => void;
  onBack?: () => void;
}

export default function Recovery({ onRetry, onBack }: Props) {
  const exportData = useExportData();
  return (
    <Page>
      <PageHeader title="Saved Places" onBack={onBack} />
      <PageBody>
        <EmptyState
          icon={LifeBuoy}
          title="This screen ran into a problem"
          message="Your saved places and trips are safe on this device."
        >
          <Button label="Try again" onPress={onRetry} />
          <Button label="Export data" tone="neutral" onPress={exportData} />
        </EmptyState>
      </PageBody>
    </Page>
  );
}
