import { formatPoint } from "@saved-places/common/geo";
import { useAtomValue } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AddToTripSheet from "@/components/AddToTripSheet";
import DeletePlacesDialog from "@/components/DeletePlacesDialog";
import ApproximateBanner from "@/components/exactSpot/ApproximateBanner";
import { useSettlePin } from "@/components/exactSpot/useSettlePin";
import HoursRow from "@/components/hours/HoursRow";
import ListsRow from "@/components/lists/ListsRow";
import MiniMap from "@/components/map/MiniMap";
import OpenPlaceButton from "@/components/OpenPlaceButton";
import { setFavorite, setVisited, tripsUsing } from "@/domain/places/changes";
import { describeLocality } from "@/domain/places/countries";
import { formatTripDates, listName } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { dataAtom } from "@/store/atoms";
import Badge from "@/ui/components/Badge";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Chip from "@/ui/components/Chip";
import IconTile from "@/ui/components/IconTile";
import LinkedText from "@/ui/components/LinkedText";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

export default function PlaceDetailScreen({
  navigation,
  route,
}: ScreenProps<"PlaceDetail">) {
  const { placeId } = route.params;
  const commit = useCommit();
  const settle = useSettlePin();
  const data = useAtomValue(dataAtom);
  const lookOf = useCategoryLook();
  const [open, setOpen] = useState<"trip" | "delete">();
  const close = () => setOpen(undefined);
  const place = data.places.find(each => each.id === placeId);
  const look = lookOf(place?.categoryId ?? "");
  const trips = tripsUsing(data, [placeId]);

  function whereIn(tripId: string) {
    const stops = data.tripStops.filter(
      stop => stop.tripId === tripId && stop.placeId === placeId,
    );
    return (
      [...new Set(stops.map(stop => listName(stop.dayIndex)))].join(", ") ||
      "Home"
    );
  }

  return (
    <Sheet
      title={place?.name ?? "This place was deleted"}
      leading={<IconTile icon={look.icon} hue={look.hue} />}
      subtitle={
        place && (
          <View style={styles.row}>
            <Badge label={look.name} hue={look.hue} />
            <Text variant="label" tone="secondary">
              {describeLocality(place)}
            </Text>
          </View>
        )
      }
      onClose={navigation.goBack}
      footer={
        place && (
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
        )
      }
    >
      {place && (
        <View style={styles.body}>
          <View style={styles.row}>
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
          {place.otherNames?.length ? (
            <Text variant="meta" tone="secondary" selectable>
              Also called {place.otherNames.join(", ")}
            </Text>
          ) : null}
          {place.note ? <LinkedText selectable>{place.note}</LinkedText> : null}
          {place.isPinApproximate && (
            <ApproximateBanner
              place={{ ...place, point: place }}
              onFound={spot => settle(place, spot)}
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
          <View>
            <HoursRow place={place} />
            <ListsRow place={place} />
          </View>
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
        </View>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  body: { gap: space.md },
});
