import type { Change } from "@/domain/data/change";
import type { Settings } from "./schema";

export const editSettings =
  (patch: Partial<Settings>): Change =>
  data => ({ ...data, settings: { ...data.settings, ...patch } });
