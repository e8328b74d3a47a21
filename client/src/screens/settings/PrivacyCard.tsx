import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Activity from "lucide-react-native/icons/activity";
import FileSearch from "lucide-react-native/icons/file-search";
import { env } from "@/core/env";
import { editSettings } from "@/domain/settings/changes";
import { useCommit } from "@/hooks/useCommit";
import { settingsAtom } from "@/store/atoms";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Row, { ROW_TEXT_INSET } from "@/ui/components/Row";
import Switch from "@/ui/components/Switch";
import AccountRows from "./AccountRows";

export default function PrivacyCard() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { diagnosticsOn } = useAtomValue(settingsAtom);
  return (
    <Card flush>
      <AccountRows />
      <Divider inset={ROW_TEXT_INSET} />
      <Row
        icon={Activity}
        title="Diagnostics"
        detail={
          env.sentryDsn
            ? "Sends error reports, with your user id if you are signed in, and never a place or your position."
            : "This build has no address for error reports, so none is sent."
        }
        trailing={
          <Switch
            label="Diagnostics"
            isOn={diagnosticsOn}
            onChange={isOn => commit(editSettings({ diagnosticsOn: isOn }))}
          />
        }
      />
      <Divider inset={ROW_TEXT_INSET} />
      <Row
        icon={FileSearch}
        tone="accent"
        title="See what is sent"
        onPress={() => navigation.navigate("Reports")}
      />
    </Card>
  );
}
