import { mapAppOf } from "@saved-places/common/links/link";
import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useEffect, useEffectEvent, useState } from "react";
import { isNearEnough } from "@/domain/shares/exactSpot";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";
import { diagnostics } from "@/services/diagnostics";
import { openUrl } from "@/services/mapApps/openUrl";
import { readSharedText } from "@/services/shares/readSharedText";
import { readSpot } from "@/services/shares/readSpot";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Field from "@/ui/components/Field";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import { showToast } from "@/ui/toast";
import FarSpotBanner from "./FarSpotBanner";
import { appNameOf, type ExactSpotSheetProps } from "./sheet";

/** Long enough that an address typed by hand is not taken half finished. */
const TYPING_DELAY_MS = 400;

/** A browser cannot watch another site, so the user brings its address back. */
export default function ExactSpotSheet({
  page,
  pin,
  onDone,
}: ExactSpotSheetProps) {
  const [text, setText] = useState("");
  const { answer } = useLatestAnswer(
    text.trim(),
    TYPING_DELAY_MS,
    async address => ({
      spot: await readSpot(await readSharedText(address)),
    }),
  );
  const spot = answer?.spot;
  const openPage = useEffectEvent(() => void openUrl(page));
  useEffect(() => openPage(), []);
  const takeIfNear = useEffectEvent(
    () => spot && isNearEnough(spot, pin) && onDone(spot),
  );
  useEffect(() => void (spot && takeIfNear()), [spot]);

  const paste = () =>
    getStringAsync().then(setText, () =>
      showToast("Couldn't read the clipboard. Paste into the box."),
    );

  function giveUp() {
    if (answer && !spot && mapAppOf(text.trim()) === mapAppOf(page))
      void diagnostics.capture(undefined, "exact-spot");
    onDone();
  }

  return (
    <Sheet title="Get the exact spot" onClose={giveUp}>
      <Text>
        {appNameOf(page)} has opened in a new tab. Once it shows the place, copy
        the page's address and paste it here.
      </Text>
      <Field
        label="The page's address"
        inputMode="url"
        autoFocus
        value={text}
        onChangeText={setText}
        error={
          answer && !spot
            ? "That address has no exact spot, so the pin stays. Let the page finish loading, then copy it again."
            : undefined
        }
      />
      {spot && pin && !isNearEnough(spot, pin) && (
        <FarSpotBanner spot={spot} pin={pin} onUse={() => onDone(spot)} />
      )}
      <ButtonRow>
        <Button
          label="Open again"
          icon={ExternalLink}
          tone="neutral"
          onPress={() => openUrl(page)}
        />
        <Button label="Paste" icon={ClipboardPaste} onPress={paste} />
      </ButtonRow>
    </Sheet>
  );
}
