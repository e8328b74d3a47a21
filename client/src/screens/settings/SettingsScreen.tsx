import Constants from "expo-constants";
import { useAtomValue } from "jotai";
import Clock from "lucide-react-native/icons/clock";
import Route from "lucide-react-native/icons/route";
import { StyleSheet, View } from "react-native";
import TravelModeField from "@/components/TravelModeField";
import { editSettings } from "@/domain/settings/changes";
import {
  MAX_DAILY_LIMIT_HOURS,
  MIN_DAILY_LIMIT_HOURS,
} from "@/domain/settings/schema";
import { useCommit } from "@/hooks/useCommit";
import { settingsAtom } from "@/store/atoms";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row, { ROW_TEXT_INSET } from "@/ui/components/Row";
import Stepper from "@/ui/components/Stepper";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import DataCard from "./DataCard";
import PrivacyCard from "./PrivacyCard";

export default function SettingsScreen() {
  const commit = useCommit();
  const settings = useAtomValue(settingsAtom);
  return (
    <Page>
      <PageHeader title="Settings" />
      <PageBody contentContainerStyle={styles.body}>
        <Text role="heading" variant="label" tone="secondary">
          Planning
        </Text>
        <Card flush>
          <Row icon={Route} title="Default travel mode" />
          <View style={styles.modes}>
            <TravelModeField
              label="Default travel mode"
              value={settings.defaultMode}
              onChange={defaultMode => commit(editSettings({ defaultMode }))}
            />
          </View>
          <Divider inset={ROW_TEXT_INSET} />
          <Row
            icon={Clock}
            title="Daily hour limit"
            detail="Warn on longer days"
            trailing={
              <Stepper
                label="daily hour limit"
                value={settings.dailyLimitHours}
                min={MIN_DAILY_LIMIT_HOURS}
                max={MAX_DAILY_LIMIT_HOURS}
                format={hours => `${hours} h`}
                onChange={dailyLimitHours =>
                  commit(editSettings({ dailyLimitHours }))
                }
              />
            }
          />
        </Card>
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
          GeoNames (CC BY 4.0). Outlines from Natural Earth.
        </Text>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  section: { marginTop: space.lg },
  modes: {
    paddingLeft: ROW_TEXT_INSET,
    paddingRight: space.lg,
    paddingBottom: space.md,
  },
});
