import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import Route from "lucide-react-native/icons/route";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { createDraftTrip } from "@/actions/createDraftTrip";
import { placesOffered, type TripToOffer } from "@/domain/places/tripOffer";
import { counted } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
import { placesAtom } from "@/store/atoms";
import { tripOfferAtom } from "@/store/justSaved";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import { GUTTER, space } from "@/ui/tokens/spacing";

const WEEKEND_DAYS = [2, 3];

/** After a town's sights are saved, one tap lays them out in days. */
export default function TripOffer() {
  const offer = useAtomValue(tripOfferAtom);
  return offer && <Offer offer={offer} />;
}

function Offer({ offer }: { offer: TripToOffer }) {
  const { townName } = offer;
  const navigation = useNavigation();
  const saved = useAtomValue(placesAtom);
  const create = useAction({ createDraftTrip });
  const setOffer = useSetAtom(tripOfferAtom);
  const [isPlanning, setPlanning] = useState(false);
  const places = placesOffered(saved, offer);
  if (places.length < 2) return null;

  async function plan(dayCount?: number) {
    if (isPlanning) return;
    setPlanning(true);
    const made = await create({ title: townName, places, dayCount });
    setPlanning(false);
    if (!made || !announceCommit(made.result, { notice: made.notice }).ok)
      return;
    setOffer(undefined);
    navigation.navigate("TripEditor", { tripId: made.tripId });
  }

  return (
    <View style={styles.offer}>
      <Banner
        hue="accent"
        title={`${counted(places.length, "place")} saved for ${townName}`}
        message="Lay them out in days, in a good order?"
        trailing={
          <IconButton
            icon={X}
            tone="quiet"
            label="Not now"
            onPress={() => setOffer(undefined)}
          />
        }
      >
        <View style={styles.choices}>
          <Button
            label="Plan a trip"
            icon={Route}
            size="medium"
            style={styles.main}
            isBusy={isPlanning}
            onPress={() => plan()}
          />
          {WEEKEND_DAYS.filter(days => days < places.length).map(days => (
            <Button
              key={days}
              label={counted(days, "day")}
              tone="floating"
              size="medium"
              onPress={() => plan(days)}
            />
          ))}
        </View>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: GUTTER, marginVertical: space.xs },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  main: { flexGrow: 1 },
});
