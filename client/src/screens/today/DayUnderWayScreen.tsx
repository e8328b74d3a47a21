import CalendarDays from "lucide-react-native/icons/calendar-days";
import MissingTrip from "@/components/MissingTrip";
import { formatTripDates } from "@/domain/trips/dates";
import { useToday } from "@/hooks/useToday";
import type { ScreenProps } from "@/navigation/routes";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import TodayPage from "./TodayPage";

export default function DayUnderWayScreen({
  route,
  navigation,
}: ScreenProps<"Today">) {
  const { tripId } = route.params;
  const { plan, today } = useToday(tripId);
  if (!plan) return <MissingTrip />;
  // At midnight the page starts afresh, with no sheet or preview of the day before.
  if (today) return <TodayPage key={today.day.dayIndex} today={today} />;
  return (
    <Page>
      <PageHeader
        title="Today"
        subtitle={plan.trip.name}
        onBack={navigation.goBack}
      />
      <PageBody>
        <EmptyState
          icon={CalendarDays}
          title="This trip is not under way"
          message={formatTripDates(plan.trip)}
        >
          <Button
            label="Edit plan"
            onPress={() => navigation.navigate("TripEditor", { tripId })}
          />
        </EmptyState>
      </PageBody>
    </Page>
  );
}
