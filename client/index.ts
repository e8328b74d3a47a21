import { registerRootComponent } from "expo";
import { diagnostics, runMonitor } from "@/services/diagnostics";
import { watchApp } from "@/services/diagnostics/watchApp";
import { watchReleases } from "@/services/releases/watchReleases";
import { showToast } from "@/ui/toast";
import App from "./App";

watchApp(diagnostics, runMonitor);
watchReleases(reload =>
  showToast("A new version is ready", { label: "Reload", onPress: reload }),
);

registerRootComponent(App);
