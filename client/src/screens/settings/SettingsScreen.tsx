import Constants from "expo-constants";
import { StyleSheet } from "react-native";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import DataCard from "./DataCard";
import PlanningCard from "./PlanningCard";
import PrivacyCard from "./PrivacyCard";

export default function SettingsScreen() {
  return (
    <Page>
      <PageHeader title="Settings" />
      <PageBody contentContainerStyle={styles.body}>
        <Text role="heading" variant="label" tone="secondary">
          Planning
        </Text>
        <PlanningCard />
        <Text
          role="heading"
          variant="label"
          tone="secondary"
          style={styles.section}
        >
          Your data
        </Text>
        <DataCard />
        <Text
          role="heading"
          variant="label"
          tone="secondary"
          style={styles.section}
        >
          Account and privacy
        </Text>
        <PrivacyCard />
        <Text
          variant="caption"
          tone="secondary"
          centered
          style={styles.section}
        >
          Saved Places · Version {Constants.expoConfig?.version}
        </Text>
        <Text variant="caption" tone="secondary" centered>
          Roads and addresses © OpenStreetMap contributors (ODbL). Towns from
          GeoNames (CC BY 4.0). Sights are model-labelled. Outlines from Natural
          Earth.
        </Text>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  section: { marginTop: space.lg },
});
