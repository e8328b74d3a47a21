import { settlePin } from "@/actions/settlePin";
import ApproximateBanner from "@/components/exactSpot/ApproximateBanner";
import MatchList from "@/components/exactSpot/MatchList";
import PinField from "@/components/map/PinField";
import PlaceSummary from "@/components/PlaceSummary";
import type { Place } from "@/domain/places/schema";
import type { Spot } from "@/domain/shares/exactSpot";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";
import { findMatchesFor } from "@/services/shares/findSharedPlace";

/** Skipping through the list quickly asks the backend nothing. */
const LOOK_UP_DELAY_MS = 300;

interface Props {
  place: Place;
}

export default function PinCheck({ place }: Props) {
  const settle = useAction(settlePin);
  const { answer: matches = [] } = useLatestAnswer(
    place.id,
    LOOK_UP_DELAY_MS,
    () => findMatchesFor(place),
  );
  const take = async (spot: Spot, isByHand = false) =>
    announceCommit(await settle(place.id, spot, { isByHand }), {
      notice: `${place.name} has its exact pin`,
    });

  return (
    <>
      <PlaceSummary place={place} />
      <ApproximateBanner place={{ ...place, point: place }} onFound={take} />
      <PinField
        draft={place}
        point={place}
        matches={matches}
        onPin={point => take({ point }, true)}
      />
      {matches.length > 0 && (
        <MatchList
          matches={matches}
          hint={place}
          onChoose={hit =>
            take({ point: hit, address: hit.address, city: hit.city })
          }
        />
      )}
    </>
  );
}
