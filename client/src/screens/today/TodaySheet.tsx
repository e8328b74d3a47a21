import { useNavigation } from "@react-navigation/native";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import Share from "lucide-react-native/icons/share";
import MapAppSheet from "@/components/MapAppSheet";
import RouteSheet from "@/components/RouteSheet";
import SharePlanSheet from "@/components/sharing/SharePlanSheet";
import { describeRoughPins, routeUrl } from "@/domain/map/mapLinks";
import { hasRoute } from "@/domain/map/routeParts";
import { isOldApple } from "@/services/mapApps";
import MenuSheet from "@/ui/components/MenuSheet";
import StopMenu from "./StopMenu";
import { type OpenSheet, useTodayTools } from "./todayContext";

interface Props {
  sheet: OpenSheet;
}

export default function TodaySheet({ sheet }: Props) {
  const navigation = useNavigation();
  const { today, show, openReplan } = useTodayTools();
  const { plan, day, rest } = today;
  const close = () => show();

  switch (sheet.kind) {
    case "stop":
      return <StopMenu entry={sheet.entry} leg={sheet.leg} />;
    case "route":
      return <RouteSheet plan={plan} dayIndex={day.dayIndex} onClose={close} />;
    case "share":
      return <SharePlanSheet plan={plan} onClose={close} />;
    case "directions":
      return (
        <MapAppSheet
          title="Directions"
          warning={describeRoughPins(sheet.part.places)}
          targetsFor={app => [{ url: routeUrl(app, sheet.part, isOldApple) }]}
          onClose={close}
        />
      );
    case "menu":
      return (
        <MenuSheet
          title={plan.trip.name}
          onClose={close}
          items={[
            {
              title: "Replan the rest of today",
              detail: "From now. You see it before anything changes",
              icon: ClockAlert,
              disabled: rest.stops.length === 0,
              onPress: openReplan,
            },
            {
              title: "Open route",
              detail: "What is left of today, in either map app",
              icon: Route,
              disabled: !hasRoute(day),
              onPress: () => show({ kind: "route" }),
            },
            {
              title: "Edit plan",
              icon: Pencil,
              onPress: () =>
                navigation.navigate("TripEditor", { tripId: plan.trip.id }),
            },
            {
              title: "Share plan",
              icon: Share,
              onPress: () => show({ kind: "share" }),
            },
          ]}
        />
      );
  }
}
