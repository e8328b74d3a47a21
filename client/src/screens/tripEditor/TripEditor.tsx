import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Luggage from "lucide-react-native/icons/luggage";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import type { TripPlan } from "@/domain/schedule/plan";
import { dayUnderWay } from "@/domain/schedule/tripDay";
import { formatDay } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import { useNow } from "@/hooks/useNow";
import { useRoadTimes } from "@/hooks/useTripPlan";
import { settingsAtom } from "@/store/atoms";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";
import { EditorContext, type OpenSheet } from "./editor";
import { useColumns } from "./list/columns";
import TripList from "./list/TripList";
import { usePosition } from "./list/usePosition";
import EditorSheet from "./sheets/EditorSheet";
import { useEditHistory } from "./useEditHistory";
import { useToolButtons } from "./useToolButtons";

interface Props {
  plan: TripPlan;
}

export default function TripEditor({ plan }: Props) {
  const navigation = useNavigation();
  const { trip } = plan;
  const tripId = trip.id;
  const limitHours = useAtomValue(settingsAtom).dailyLimitHours;
  const today = dayUnderWay(plan, useNow())?.dayIndex;
  const [sheet, show] = useState<OpenSheet>();
  const [inView, setInView] = useState<number | null>(today ?? 0);
  const history = useEditHistory(tripId);
  const clock = useDeviceClock();
  const columns = useColumns(clock.uses24Hours);
  const tools = useToolButtons(tripId, { ...history, show, clock });
  const whereabouts = usePosition(today);
  useRoadTimes(plan, inView ?? trip.dayCount, tools.busyWith === "fill");

  const start = trip.startDate
    ? `${columns.isNarrow ? "" : "From "}${formatDay(trip, 0)}`
    : "No dates yet";
  return (
    <EditorContext
      value={{
        plan,
        limitHours,
        clock,
        columns,
        today,
        show,
        ...history,
        ...tools,
        ...whereabouts,
      }}
    >
      <Page>
        <PageHeader
          title={trip.name}
          subtitle={`${start} · ${counted(trip.dayCount, "day")}`}
          onBack={navigation.goBack}
          titleAction={{
            label: "edit trip",
            onPress: () => show({ kind: "details" }),
          }}
        >
          <IconButton
            icon={MapIcon}
            label="Trip map"
            onPress={() =>
              navigation.navigate(
                "TripMap",
                inView === null ? { tripId } : { tripId, dayIndex: inView },
              )
            }
          />
          <IconButton
            icon={Luggage}
            label="Packing list"
            onPress={() => navigation.navigate("TripPacking", { tripId })}
          />
          <IconButton
            icon={Ellipsis}
            label="Trip menu"
            onPress={() => show({ kind: "menu" })}
          />
        </PageHeader>
        <TripList inView={inView} onInView={setInView} />
        {sheet && <EditorSheet sheet={sheet} />}
      </Page>
    </EditorContext>
  );
}
