import { format } from "date-fns/format";
import { useAtomValue } from "jotai";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import { env } from "@/core/env";
import type { ScreenProps } from "@/navigation/routes";
import { diagnostics } from "@/services/diagnostics";
import { sentReports } from "@/services/diagnostics/sentReports";
import { settingsAtom } from "@/store/atoms";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

export default function ReportsScreen({ navigation }: ScreenProps<"Reports">) {
  const { diagnosticsOn } = useAtomValue(settingsAtom);
  const reports = useSyncExternalStore(sentReports.subscribe, sentReports.get);
  const [chosenId, setChosenId] = useState<string>();
  const openId = chosenId ?? reports[0]?.event_id;
  const hindrance = env.sentryDsn
    ? !diagnosticsOn && "Diagnostics are off in Settings."
    : "This build has no address for error reports.";
  return (
    <Page>
      <PageHeader title="What is sent" onBack={navigation.goBack} />
      <PageBody>
        <Text>
          A report names the kind of error, where in the app's code it happened,
          the version, the last few screens and actions, roughly how many places
          you have, and your user id if you are signed in. It never holds a
          position, an address, a link, a search, a note, or the name of a place
          or trip.
        </Text>
        {hindrance && (
          <Banner
            hue="neutral"
            title="Nothing is being sent"
            message={hindrance}
          />
        )}
        <Button
          label="Send a test report"
          disabled={!!hindrance}
          onPress={() => diagnostics.capture(new Error(), "test")}
        />
        <Text role="status" variant="meta" tone="secondary">
          {reports.length > 0
            ? "The latest reports since the app started. One that can't be delivered is dropped."
            : "No report has been sent since the app started."}
        </Text>
        {reports.map(report => {
          const { event_id: id, timestamp = 0, exception } = report;
          const [{ type, value } = {}] = exception?.values ?? [];
          return (
            <Card key={id} flush>
              <Row
                icon={id === openId ? ChevronDown : ChevronRight}
                title={`${type}: ${value}`}
                detail={format(timestamp * 1000, "d MMM, HH:mm:ss")}
                trailing={null}
                onPress={() => setChosenId(id === openId ? "" : id)}
              />
              {id === openId && (
                <Text selectable variant="caption" style={styles.json}>
                  {JSON.stringify(report, null, 2)}
                </Text>
              )}
            </Card>
          );
        })}
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  json: { padding: space.lg, paddingTop: 0 },
});
