import MissingTrip from "@/components/MissingTrip";
import { useTripPlan } from "@/hooks/useTripPlan";
import type { ScreenProps } from "@/navigation/routes";
import TripEditor from "./TripEditor";

export default function TripEditorScreen({ route }: ScreenProps<"TripEditor">) {
  const plan = useTripPlan(route.params.tripId);
  return plan ? <TripEditor key={plan.trip.id} plan={plan} /> : <MissingTrip />;
}
