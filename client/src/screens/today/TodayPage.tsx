import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapIcon from "lucide-react-native/icons/map";
import { useMemo, useState } from "react";
import type { PlannedStop } from "@/domain/schedule/plan";
import { formatDay, listName } from "@/domain/trips/dates";
import { setStopDone } from "@/domain/trips/stopChanges";
import type { Today } from "@/domain/trips/today";
import { joinDetails } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import { useRoadTimes } from "@/hooks/useTripPlan";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import { useTextRoom } from "@/ui/useTextRoom";
import DayEndCard from "./DayEndCard";
import DayList from "./DayList";
import DelayBanner from "./DelayBanner";
import NearbyIdeas from "./NearbyIdeas";
import NextStopCard from "./NextStopCard";
import ReplanPreview from "./ReplanPreview";
import TodaySheet from "./TodaySheet";
import { type OpenSheet, TodayContext } from "./todayContext";
import { useDirections } from "./useDirections";
import { useReplanOffer } from "./useReplanOffer";

interface Props {
  today: Today;
}

export default function TodayPage({ today }: Props) {
  const navigation = useNavigation();
  const commit = useCommit();
  const { isNarrow } = useTextRoom();
  const clock = useDeviceClock();
  const [sheet, show] = useState<OpenSheet>();
  const { plan, day, rest, next } = today;
  const { trip } = plan;
  const { dayIndex } = day;
  const openDirections = useDirections(plan, show);
  const replan = useReplanOffer(today);
  // Stops ticked out of order make legs that the plan itself does not have.
  const legsInView = useMemo(
    () => ({ ...plan, days: [rest, day] }),
    [plan, rest, day],
  );
  useRoadTimes(legsInView, dayIndex);

  const setDone = ({ stop, place }: PlannedStop, isDone: boolean) =>
    commit(setStopDone(stop, isDone), {
      notice: `${place.name} is ${isDone ? "done" : "not done"}`,
    });

  return (
    <TodayContext
      value={{
        today,
        clock,
        show,
        setDone,
        openDirections,
        openReplan: replan.open,
      }}
    >
      <Page>
        <PageHeader
          title="Today"
          subtitle={joinDetails(
            listName(dayIndex),
            formatDay(trip, dayIndex),
            !isNarrow && trip.name,
          )}
          onBack={navigation.goBack}
        >
          <IconButton
            icon={MapIcon}
            label="Trip map"
            onPress={() =>
              navigation.navigate("TripMap", { tripId: trip.id, dayIndex })
            }
          />
          <IconButton
            icon={Ellipsis}
            label="Today's menu"
            onPress={() => show({ kind: "menu" })}
          />
        </PageHeader>
        <PageBody>
          <DelayBanner offersReplan={!replan.isOpen} />
          {next ? <NextStopCard next={next} /> : <DayEndCard />}
          {replan.isOpen ? (
            <ReplanPreview onClose={replan.close} />
          ) : (
            <>
              <DayList />
              <NearbyIdeas />
            </>
          )}
        </PageBody>
        {sheet && <TodaySheet sheet={sheet} />}
      </Page>
    </TodayContext>
  );
}
