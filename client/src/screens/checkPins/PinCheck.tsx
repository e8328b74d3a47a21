import { StyleSheet, View } from "react-native";
import ApproximateBanner from "@/components/exactSpot/ApproximateBanner";
import MatchList from "@/components/exactSpot/MatchList";
import { useSettlePin } from "@/components/exactSpot/useSettlePin";
import PinField from "@/components/map/PinField";
import PlaceSummary from "@/components/PlaceSummary";
import type { Place } from "@/domain/places/schema";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";
import { findMatchesFor } from "@/services/shares/findSharedPlace";

/** Skipping through the list quickly asks the backend nothing. */
const LOOK_UP_DELAY_MS = 300;

interface Props {
  place: Place;
}

export default function PinCheck({ place }: Props) {
  const settle = useSettlePin();
  const { answer: matches = [] } = useLatestAnswer(
    place.id,
    LOOK_UP_DELAY_MS,
    () => findMatchesFor(place),
  );

  return (
    <>
      <View style={styles.summary}>
        <PlaceSummary place={place} />
      </View>
      <ApproximateBanner
        place={{ ...place, point: place }}
        onFound={spot => settle(place, spot)}
      />
      <PinField
        draft={place}
        point={place}
        matches={matches}
        onPin={point => settle(place, { point }, true)}
      />
      {matches.length > 0 && (
        <MatchList
          matches={matches}
          hint={place}
          onChoose={hit =>
            settle(place, { point: hit, address: hit.address, city: hit.city })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { flexDirection: "row" } });
