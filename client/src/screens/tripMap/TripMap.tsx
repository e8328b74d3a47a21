import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import House from "lucide-react-native/icons/house";
import Route from "lucide-react-native/icons/route";
import Scan from "lucide-react-native/icons/scan";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import MapSurface from "@/components/map/MapSurface";
import Pin from "@/components/map/Pin";
import type { MapMarker } from "@/components/map/surface";
import { useFocus } from "@/components/map/useFocus";
import { fitBelowControls, type Viewport } from "@/domain/map/viewport";
import type { PlannedStop, TripPlan } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { anchorsOf, nearestFirst } from "@/domain/trips/nearby";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { useRoadTimes } from "@/hooks/useTripPlan";
import IconButton from "@/ui/components/IconButton";
import Text from "@/ui/components/Text";
import { themedStyles, useTheme } from "@/ui/theme";
import { lightColors } from "@/ui/tokens/colors";
import { radius } from "@/ui/tokens/radii";
import { space, TOUCH_TARGET } from "@/ui/tokens/spacing";
import DayPanel from "./DayPanel";
import IdeaSheet from "./IdeaSheet";

/** Of stops and of ideas alike, those nearest the map's centre get pins. */
const MOST_PINS = 100;
const DAY_HUES = [
  "charcoal",
  "blue",
  "coral",
  "green",
  "violet",
  "amber",
] as const;
const hueOfDay = (dayIndex: number) =>
  DAY_HUES[dayIndex % DAY_HUES.length] ?? "charcoal";

interface Props {
  plan: TripPlan;
  firstDay?: number;
}

export default function TripMap({ plan, firstDay }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { hues } = useTheme().colors;
  const lookOf = useCategoryLook();
  const [dayIndex, setDayIndex] = useState(firstDay);
  const [showsLines, setShowsLines] = useState(true);
  const [view, setView] = useState<Viewport>();
  const [idea, setIdea] = useState<PlannedStop>();
  const day = plan.days[dayIndex ?? -1];
  const days = useMemo(() => (day ? [day] : plan.days), [day, plan]);
  useRoadTimes(plan, dayIndex ?? 0);

  function frame(index?: number) {
    const stops =
      plan.days[index ?? -1]?.stops ?? plan.days.flatMap(each => each.stops);
    return fitBelowControls(
      stops.length > 0
        ? stops.map(({ place }) => place)
        : anchorsOf(plan, null),
    );
  }
  const [focus, setFocus] = useFocus(() => frame(firstDay));

  const lines = useMemo(
    () =>
      days
        .map(({ transfer, stops, returnHome }, index) => ({
          color: hues[hueOfDay(index)].ink,
          points: [
            transfer?.from ??
              (stops.length === 0 ? returnHome?.from : undefined),
            ...stops.map(({ place }) => place),
            returnHome?.to,
          ].filter(place => place !== undefined),
        }))
        .filter(({ points }) => showsLines && points.length > 1),
    [days, hues, showsLines],
  );

  const pinned = (entries: readonly PlannedStop[]) =>
    nearestFirst(
      entries.map(entry => ({
        lat: entry.place.lat,
        lng: entry.place.lng,
        entry,
      })),
      [view ?? focus],
    )
      .slice(0, MOST_PINS)
      .map(({ item }) => item);
  const markers: MapMarker[] = [
    ...pinned(plan.backup),
    ...pinned(days.flatMap(each => each.stops)),
  ].map(({ entry, ...point }) => {
    const { stop, place } = entry;
    const number = stop.dayIndex === null ? undefined : stop.position + 1;
    const label = number
      ? `${listName(stop.dayIndex)}, stop ${number}: ${place.name}`
      : `Idea: ${place.name}`;
    const look = lookOf(place.categoryId);
    // Among all days, a pin takes its day's colour, and names it: "2-3".
    const pinColor = day
      ? look.pinColor
      : lightColors.hues[hueOfDay(stop.dayIndex ?? 0)].ink;
    return {
      ...point,
      id: `${stop.id}/${pinColor}/${place.isPinApproximate}/${label}`,
      label,
      isRaised: number !== undefined,
      view: number ? (
        <Pin
          look={{ ...look, pinColor }}
          isApproximate={place.isPinApproximate}
          number={day ? `${number}` : `${(stop.dayIndex ?? 0) + 1}-${number}`}
        />
      ) : (
        <Pin dot="idea" isApproximate={place.isPinApproximate} />
      ),
      onPress: () =>
        number
          ? navigation.navigate("PlaceDetail", { placeId: place.id })
          : setIdea(entry),
    };
  });

  for (const place of new Set([plan.home, day?.transfer?.from])) {
    if (!place) continue;
    const { id, lat, lng, name } = place;
    const isHome = place === plan.home;
    const look = {
      icon: isHome ? House : Sunrise,
      pinColor: lightColors.strong,
    };
    markers.push({
      id,
      lat,
      lng,
      label: `${isHome ? "Home" : "From"}: ${name}`,
      view: <Pin look={look} isApproximate={place.isPinApproximate} />,
    });
  }

  return (
    <View style={styles.page}>
      <View style={styles.map}>
        <MapSurface
          focus={focus}
          markers={markers}
          lines={lines}
          onViewChange={setView}
        />
        <View style={[styles.bar, { top: top + space.sm }]}>
          <IconButton
            icon={ChevronLeft}
            tone="floating"
            label="Back"
            onPress={navigation.goBack}
          />
          <View style={styles.name}>
            <Text role="heading" variant="bodyStrong" numberOfLines={1}>
              {plan.trip.name}
            </Text>
          </View>
        </View>
        <View style={[styles.side, { top: top + space.sm }]}>
          <IconButton
            icon={Route}
            tone={showsLines ? "strong" : "floating"}
            label={showsLines ? "Hide the lines" : "Show the lines"}
            onPress={() => setShowsLines(!showsLines)}
          />
          <IconButton
            icon={Scan}
            tone="floating"
            label="Fit all stops"
            onPress={() => setFocus(now => frame(dayIndex) ?? now)}
          />
        </View>
      </View>
      <DayPanel
        plan={plan}
        day={day}
        onDay={index => {
          setDayIndex(index);
          setFocus(now => frame(index) ?? now);
        }}
        onFocus={places => setFocus(fitBelowControls(places))}
      />
      {idea && (
        <IdeaSheet idea={idea} days={days} onClose={() => setIdea(undefined)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  page: { flex: 1, backgroundColor: colors.field },
  map: { flex: 1 },
  bar: {
    position: "absolute",
    left: space.lg,
    maxWidth: "72%",
    flexDirection: "row",
    gap: space.sm,
  },
  name: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  side: { position: "absolute", right: space.lg, gap: space.sm },
}));
