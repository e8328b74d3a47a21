import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { saveDataFile } from "@/actions/saveDataFile";
import { announceFileSaved } from "@/hooks/useExportData";
import { services } from "@/services";
import { readRawStorage } from "@/store/connection";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";

interface Props {
  isNewer: boolean;
  onRetry: () => void;
}

const saveRawData = () =>
  saveDataFile({ services }, "saved-places-raw", async () =>
    JSON.stringify(await readRawStorage()),
  ).then(announceFileSaved);

export default function LoadFailure({ isNewer, onRetry }: Props) {
  return (
    <Page>
      <PageHeader title="Saved Places" />
      <PageBody>
        <EmptyState
          icon={ShieldAlert}
          hue="caution"
          title={isNewer ? "Update the app" : "Couldn't read your data"}
          message={
            isNewer
              ? "Your data was saved by a newer version of Saved Places. Nothing has been changed."
              : "This device's storage did not answer. Nothing has been changed."
          }
        >
          <Button label="Try again" onPress={onRetry} />
          <Button
            label="Save stored data to a file"
            tone="neutral"
            onPress={saveRawData}
          />
        </EmptyState>
      </PageBody>
    </Page>
  );
}
