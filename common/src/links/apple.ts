import type { LinkReading } from "../wire/links";
import type { Link } from "./link";
import {
  asName,
  describeTerm,
  readPoint,
  unlessNowhere,
  unreadable,
  viewHint,
} from "./linkParts";

export function readAppleLink({ path, param }: Link): LinkReading {
  if (path.startsWith("/guides")) return unreadable("list");
  const destination = param("destination", "daddr");
  if (destination) return describeTerm(destination);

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
  return query
    ? { type: "lookup", query, name, address, ...hint }
    : describeTerm("", hint);
}
