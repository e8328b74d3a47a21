import { registerRootComponent } from "expo";
import { diagnostics } from "@/services/diagnostics";
import { watchUncaught } from "@/services/diagnostics/watchUncaught";
import { watchReleases } from "@/services/releases/watchReleases";
import { showToast } from "@/ui/toast";
import App from "./App";

watchUncaught(diagnostics);
watchReleases(reload =>
  showToast("A new version is ready", { label: "Reload", onPress: reload }),
);

registerRootComponent(App);
