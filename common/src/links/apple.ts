import type { LinkReading } from "../wire/links";
import type { Link } from "./link";
import {
  asName,
  asRoute,
  asSearch,
  describeTerm,
  readPoint,
  unlessNowhere,
  unreadable,
  viewHint,
} from "./linkParts";

export function readAppleLink({ path, param }: Link): LinkReading {
  if (path.startsWith("/guides")) return unreadable("list");
  const destination = param("destination", "daddr");
  if (destination) return asRoute(describeTerm(destination));

  const term = param("name", "q", "query");
  const name = asName(term);
  const address = asName(param("address"));
  const given = readPoint(param("coordinate", "ll"));
  const pin =
    readPoint(term) ??
    (name ? unlessNowhere(given) : given) ??
    readPoint(param("address"));
  if (pin) return { type: "place", ...pin, name, address };

  const query = [name, address].filter(Boolean).join(", ");
  const hint = viewHint(readPoint(param("sll", "near", "center")));
  if (address) return { type: "lookup", query, name, address, ...hint };
  const reading = describeTerm(name, hint);
  return path.startsWith("/search") ? asSearch(reading) : reading;
}
