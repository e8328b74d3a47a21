import { readLinkOffline } from "@saved-places/common/links";
import { useEffect, useEffectEvent, useState } from "react";
import { isNearEnough, type Spot } from "@/domain/shares/exactSpot";
import { diagnostics } from "@/services/diagnostics";
import { readSpot } from "@/services/shares/readSpot";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import Sheet from "@/ui/components/Sheet";
import FarSpotBanner from "./FarSpotBanner";
import MapPage from "./MapPage.native";
import { appNameOf, type ExactSpotSheetProps } from "./sheet";

const PATIENCE_MS = 15_000;
/** Time for the empty page to be mounted, which is what clears the cookies. */
const WIPE_MS = 150;

/** Shows the map app's page, and closes once its address holds the place's point. */
export default function ExactSpotSheet({
  page,
  pin,
  onDone,
}: ExactSpotSheetProps) {
  const [trouble, setTrouble] = useState<"slow" | "failed">();
  const [farSpot, setFarSpot] = useState<Spot>();
  const [ending, setEnding] = useState<{ spot?: Spot }>();
  const end = (spot?: Spot) => setEnding(first => first ?? { spot });

  useEffect(() => {
    const timer = setTimeout(
      () => setTrouble(known => known ?? "slow"),
      PATIENCE_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const finish = useEffectEvent(() => {
    // The page loaded and had its time, yet no address of it held a point.
    if (trouble === "slow" && !ending?.spot && !farSpot)
      void diagnostics.capture(undefined, "exact-spot");
    onDone(ending?.spot);
  });
  useEffect(() => {
    const timer = ending && setTimeout(finish, WIPE_MS);
    return () => clearTimeout(timer);
  }, [ending]);

  async function readAddress(url: string) {
    const spot = await readSpot(readLinkOffline(url));
    if (spot && isNearEnough(spot, pin)) end(spot);
    else if (spot) setFarSpot(spot);
  }

  const notice =
    farSpot && pin ? (
      <FarSpotBanner spot={farSpot} pin={pin} onUse={() => end(farSpot)} />
    ) : (
      trouble && (
        <Banner
          hue="caution"
          title={
            trouble === "slow"
              ? "No exact spot has come"
              : "The page didn't load"
          }
          message={
            trouble === "slow"
              ? "Answer any question on the page, or tap the place on its map."
              : "Check your connection, and try again later."
          }
        />
      )
    );
  return (
    <Sheet
      holdsList
      title="Get the exact spot"
      subtitle={`This closes by itself once ${appNameOf(page)} shows the place.`}
      onClose={() => end()}
      footer={
        <>
          {notice}
          <Button
            label={pin ? "Keep the pin as it is" : "Cancel"}
            tone="neutral"
            onPress={() => end()}
          />
        </>
      }
    >
      <MapPage
        page={ending ? undefined : page}
        onAddress={readAddress}
        onFailure={() => setTrouble("failed")}
      />
    </Sheet>
  );
}
