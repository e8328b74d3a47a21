import { useNavigation } from "@react-navigation/native";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";

export default function MissingTrip() {
  return (
    <Page>
      <PageHeader
        title="This trip was deleted"
        onBack={useNavigation().goBack}
      />
    </Page>
  );
}
