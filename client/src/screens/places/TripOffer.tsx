import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import Route from "lucide-react-native/icons/route";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { createDraftTrip } from "@/actions/createDraftTrip";
import { counted } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
import { placesByIdAtom } from "@/store/atoms";
import { type TripToOffer, tripOfferAtom } from "@/store/justSaved";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import { GUTTER, space } from "@/ui/tokens/spacing";

/** After a town's sights are saved, one tap lays them out in days. */
export default function TripOffer() {
  const offer = useAtomValue(tripOfferAtom);
  return offer && <Offer {...offer} />;
}

function Offer({ townName, placeIds }: TripToOffer) {
  const navigation = useNavigation();
  const placesById = useAtomValue(placesByIdAtom);
  const create = useAction({ createDraftTrip });
  const setOffer = useSetAtom(tripOfferAtom);
  const [isPlanning, setPlanning] = useState(false);
  const places = placeIds.flatMap(id => placesById.get(id) ?? []);
  if (places.length < 2) return null;

  async function plan() {
    setPlanning(true);
    const made = await create({ title: townName, places });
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
        title={`${counted(places.length, "sight")} saved for ${townName}`}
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
        <Button
          label="Plan a trip"
          icon={Route}
          size="medium"
          isBusy={isPlanning}
          onPress={plan}
        />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: GUTTER, marginVertical: space.xs },
});
