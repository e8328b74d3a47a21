/** Testhaven is made up. `osmium cat` wrote the extract from the .opl file. */
export const TOWN_EXTRACT = "server/test/fixtures/testhaven.osm.pbf";
export const TOWN_DATA_DIR = ".cache/town";
