import { join } from "node:path";
import { ROADS_FOLDER } from "../regions/catalog";
import defaults from "./valhallaDefaults.json";

/** Valhalla's own defaults, saved because making them needs Python. */
export const valhallaConfig = (folder: string) => ({
  ...defaults,
  // Its log would hold the points.
  logging: { type: "" },
  mjolnir: {
    ...defaults.mjolnir,
    tile_dir: join(folder, ROADS_FOLDER),
    admin: join(folder, "admins.sqlite"),
    tile_extract: "",
    traffic_extract: "",
    max_cache_size: 200_000_000,
  },
});
