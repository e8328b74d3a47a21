// Plain JavaScript, because its process starts with no loader.
import { Actor } from "@valhallajs/valhallajs";

/** @type {Actor | undefined} */
let actor;

/** @param {{ action: "route" | "matrix", request: object }} task */
export default function ask({ action, request }) {
  actor ??= new Actor(process.env.VALHALLA_CONFIG ?? "");
  return actor[action](request);
}
