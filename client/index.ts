import { registerRootComponent } from "expo";
import { diagnostics } from "@/services/diagnostics";
import { watchUncaught } from "@/services/diagnostics/watchUncaught";
import App from "./App";

watchUncaught(diagnostics);

registerRootComponent(App);
