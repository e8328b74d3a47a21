import { useAtomValue } from "jotai";
import Clock from "lucide-react-native/icons/clock";
import Route from "lucide-react-native/icons/route";
import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet, View } from "react-native";
import TravelModeField from "@/components/TravelModeField";
import {
  clockTimeOf,
  DEFAULT_DAY_START_TIME,
  MINUTES_PER_DAY,
  minutesOf,
} from "@/domain/schedule/clockTime";
import { editSettings } from "@/domain/settings/changes";
import {
  MAX_DAILY_LIMIT_HOURS,
  MIN_DAILY_LIMIT_HOURS,
} from "@/domain/settings/schema";
import { useCommit } from "@/hooks/useCommit";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import { settingsAtom } from "@/store/atoms";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Row, { ROW_TEXT_INSET } from "@/ui/components/Row";
import Stepper from "@/ui/components/Stepper";
import { space } from "@/ui/tokens/spacing";

const START_STEP_MINUTES = 30;

export default function PlanningCard() {
  const commit = useCommit();
  const settings = useAtomValue(settingsAtom);
  const { formatTime } = useDeviceClock();
  return (
    <Card flush>
      <Row icon={Route} title="Default travel mode" />
      <View style={styles.modes}>
        <TravelModeField
          label="Default travel mode"
          value={{ ...settings, travelMode: settings.defaultMode }}
          onChange={({ travelMode, longLegMode }) =>
            commit(editSettings({ defaultMode: travelMode, longLegMode }))
          }
        />
      </View>
      <Divider inset={ROW_TEXT_INSET} />
      <Row
        icon={Sunrise}
        title="Days start at"
        aside={
          <Stepper
            label="day start time"
            value={minutesOf(settings.dayStartTime ?? DEFAULT_DAY_START_TIME)}
            min={0}
            max={MINUTES_PER_DAY - START_STEP_MINUTES}
            step={START_STEP_MINUTES}
            format={formatTime}
            onChange={minutes =>
              commit(editSettings({ dayStartTime: clockTimeOf(minutes) }))
            }
          />
        }
      />
      <Divider inset={ROW_TEXT_INSET} />
      <Row
        icon={Clock}
        title="Daily hour limit"
        detail="Warn on longer days"
        aside={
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
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
