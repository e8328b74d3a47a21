import { useAtomValue } from "jotai";
import Navigation from "lucide-react-native/icons/navigation";
import { useState } from "react";
import { View } from "react-native";
import type { MapApp } from "@/domain/map/mapLinks";
import { editSettings } from "@/domain/settings/changes";
import { useCommit } from "@/hooks/useCommit";
import { openUrl } from "@/services/mapApps/openUrl";
import { settingsAtom } from "@/store/atoms";
import Banner from "@/ui/components/Banner";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import { showToast } from "@/ui/toast";

const APP_NAMES: Record<MapApp, string> = {
  google: "Google Maps",
  apple: "Apple Maps",
};

interface Target {
  url: string;
  detail?: string;
}

interface Props {
  title: string;
  /** Why the map app may not lead to the right spot. */
  warning?: string;
  /** With more than one, the user picks which part to open. */
  targetsFor: (app: MapApp) => Target[] | Promise<Target[]>;
  onClose: () => void;
}

const open = (url: string) =>
  openUrl(url).catch(() => showToast("Couldn't open the map app."));

export default function MapAppSheet({
  title,
  warning,
  targetsFor,
  onClose,
}: Props) {
  const commit = useCommit();
  const { lastMapApp } = useAtomValue(settingsAtom);
  const [parts, setParts] = useState<Target[]>();
  const apps: MapApp[] =
    lastMapApp === "apple" ? ["apple", "google"] : ["google", "apple"];

  async function choose(app: MapApp) {
    commit(editSettings({ lastMapApp: app }));
    const targets = await targetsFor(app);
    if (targets.length > 1) return setParts(targets);
    onClose();
    for (const { url } of targets) void open(url);
  }

  return (
    <Sheet
      title={title}
      subtitle={parts && "This route opens in parts."}
      onClose={onClose}
    >
      {warning && (
        <Banner hue="caution" title="Approximate pin" message={warning} />
      )}
      <View>
        {parts
          ? parts.map(({ url, detail }, index) => (
              <Row
                key={index}
                flush
                title={`Part ${index + 1}`}
                detail={detail}
                onPress={() => open(url)}
              />
            ))
          : apps.map(app => (
              <Row
                key={app}
                flush
                icon={Navigation}
                title={APP_NAMES[app]}
                onPress={() => choose(app)}
              />
            ))}
      </View>
    </Sheet>
  );
}
