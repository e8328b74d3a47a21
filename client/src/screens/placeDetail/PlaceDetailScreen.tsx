import { formatPoint } from "@saved-places/common/geo";
import { useAtomValue } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import AddToTripSheet from "@/components/AddToTripSheet";
import DeletePlacesDialog from "@/components/DeletePlacesDialog";
import HoursRow from "@/components/hours/HoursRow";
import MiniMap from "@/components/map/MiniMap";
import OpenPlaceButton from "@/components/OpenPlaceButton";
import { setFavorite, setVisited, tripsUsing } from "@/domain/places/changes";
import { countryName } from "@/domain/places/countries";
import { formatTripDates, listName } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { dataAtom } from "@/store/atoms";
import Badge from "@/ui/components/Badge";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Chip from "@/ui/components/Chip";
import IconButton from "@/ui/components/IconButton";
import IconTile from "@/ui/components/IconTile";
import LinkedText from "@/ui/components/LinkedText";
import Row from "@/ui/components/Row";
import SheetFrame from "@/ui/components/SheetFrame";
import Text from "@/ui/components/Text";
import { GUTTER, space } from "@/ui/tokens/spacing";

export default function PlaceDetailScreen({
  navigation,
  route,
}: ScreenProps<"PlaceDetail">) {
  const { placeId } = route.params;
  const commit = useCommit();
  const data = useAtomValue(dataAtom);
  const lookOf = useCategoryLook();
  const [open, setOpen] = useState<"trip" | "delete">();
  const close = () => setOpen(undefined);
  const place = data.places.find(each => each.id === placeId);
  const look = lookOf(place?.categoryId ?? "");
  const trips = tripsUsing(data, [placeId]);
  const locality = [
    place?.city,
    place?.countryCode && countryName(place.countryCode),
  ]
    .filter(Boolean)
    .join(", ");

  function whereIn(tripId: string) {
    const stops = data.tripStops.filter(
      stop => stop.tripId === tripId && stop.placeId === placeId,
    );
    return (
      [...new Set(stops.map(stop => listName(stop.dayIndex)))].join(", ") ||
      "Home"
    );
  }

  const header = (
    <View style={[styles.row, styles.header]}>
      <IconTile icon={look.icon} hue={look.hue} />
      <View style={styles.fill}>
        <Text role="heading" variant="title" numberOfLines={4}>
          {place?.name ?? "This place was deleted"}
        </Text>
        <View style={[styles.row, styles.wraps]}>
          <Badge label={look.name} hue={look.hue} />
          <Text variant="label" tone="secondary">
            {locality}
          </Text>
        </View>
      </View>
      <IconButton icon={X} label="Close" onPress={navigation.goBack} />
    </View>
  );

  return (
    <SheetFrame header={header} onClose={navigation.goBack}>
      {place && (
        <>
          <ScrollView contentContainerStyle={styles.body}>
            <View style={[styles.row, styles.wraps]}>
              <Chip
                label="Favorite"
                icon={Star}
                isOn={place.isFavorite}
                onPress={() => commit(setFavorite(placeId, !place.isFavorite))}
              />
              <Chip
                label="Visited"
                icon={CircleCheck}
                isOn={!!place.visitedAt}
                onPress={() => commit(setVisited([placeId], !place.visitedAt))}
              />
            </View>
            <Row
              flush
              icon={MapPin}
              title={place.address ?? formatPoint(place)}
              detail={place.address && formatPoint(place)}
            />
            <HoursRow place={place} />
            {place.note ? (
              <LinkedText selectable>{place.note}</LinkedText>
            ) : null}
            {place.isPinApproximate && (
              <Banner
                hue="caution"
                title="This pin is approximate"
                message="Edit the place to move or confirm it."
              />
            )}
            <MiniMap
              point={place}
              categoryId={place.categoryId}
              isApproximate={place.isPinApproximate}
            />
            <ButtonRow>
              <OpenPlaceButton place={place} />
              <Button
                label="Add to trip"
                icon={Plus}
                size="medium"
                onPress={() => setOpen("trip")}
              />
            </ButtonRow>
            <Text variant="label">
              {trips.length > 0
                ? `In ${counted(trips.length, "trip")}`
                : "Not in a trip yet"}
            </Text>
            {trips.map(trip => (
              <Row
                key={trip.id}
                flush
                title={trip.name}
                detail={`${whereIn(trip.id)} · ${formatTripDates(trip)}`}
                onPress={() =>
                  navigation.replace("TripEditor", { tripId: trip.id })
                }
              />
            ))}
          </ScrollView>
          <View style={styles.body}>
            <ButtonRow>
              <Button
                label="Delete"
                icon={Trash}
                tone="danger"
                onPress={() => setOpen("delete")}
              />
              <Button
                label="Edit"
                icon={Pencil}
                tone="neutral"
                onPress={() => navigation.navigate("EditPlace", { placeId })}
              />
            </ButtonRow>
          </View>
        </>
      )}
      {open === "trip" && (
        <AddToTripSheet placeIds={[placeId]} onClose={close} />
      )}
      {open === "delete" && (
        <DeletePlacesDialog
          placeIds={[placeId]}
          onDeleted={navigation.goBack}
          onCancel={close}
        />
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: space.sm },
  wraps: { flexWrap: "wrap" },
  header: {
    columnGap: space.md,
    paddingLeft: GUTTER,
    paddingRight: space.md,
    paddingTop: space.sm,
  },
  fill: { flex: 1 },
  body: { paddingHorizontal: GUTTER, paddingTop: space.md, gap: space.md },
});
