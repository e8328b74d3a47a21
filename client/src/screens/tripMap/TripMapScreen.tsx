import MissingTrip from "@/components/MissingTrip";
import { useTripPlan } from "@/hooks/useTripPlan";
import type { ScreenProps } from "@/navigation/routes";
import TripMap from "./TripMap";

export default function TripMapScreen({
  route: { params },
}: ScreenProps<"TripMap">) {
  const plan = useTripPlan(params.tripId);
  return plan ? (
    <TripMap plan={plan} firstDay={params.dayIndex} />
  ) : (
    <MissingTrip />
  );
}
