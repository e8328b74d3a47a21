import { countryNamed, isStreetLike } from "../addressParts";

export interface NameAndAddress {
  name?: string;
  address?: string;
}

/** In Japanese, the postcode and the address come before the name. */
const NAME_LAST = /^((?:日本、)?〒[\d-]{8} \S+) (.+)$/;
const CODE_FIRST = /^([2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}),? (.+)$/;
const ENDS_A_NAME =
  /^(?:(?:an?|and|by|&) .*|(?:inc|ltd|llc|co)\.?|.* (?:collection|& .*))$/i;
const ENDS_IN_A_TRADE =
  / (?:caf[eé]|coffee|bar|pub|restaurant|bistro|bakery|kitchen|grill|deli|shop|store|books)$/i;
/** These hotels write their town after a comma. */
const BRAND_BEFORE_TOWN =
  /^(?:the )?(?:ritz-carlton|mandarin oriental|langham|oberoi|shangri-la(?: hotel)?|cordis|lodhi)$/i;

/** How many of the parts between commas belong to the name. */
function countNameParts(parts: string[], isNameAlone: boolean): number {
  const [first = "", second = "", ...later] = parts;
  const streetAt = parts.findIndex((part, at) => at > 0 && isStreetLike(part));
  const hasCountry = countryNamed(parts.at(-1) ?? "") !== undefined;
  if (isNameAlone && streetAt < 0 && !hasCountry) return parts.length;
  if (streetAt === 1 || countryNamed(second)) return 1;
  // A town that the address gives again, after its street, is part of the name.
  const townAt = later.findIndex(
    part => part.replace(/ ?[\d-]{3,} ?/, "") === second,
  );
  if (BRAND_BEFORE_TOWN.test(first) || townAt > 0) return 2;
  // "Eat, Drink, Love Café" lists single words before its last part.
  const leading = streetAt < 0 ? parts : parts.slice(0, streetAt);
  const longAt = leading.findIndex(part => part.includes(" "));
  if (longAt > 0 && ENDS_IN_A_TRADE.test(parts[longAt] ?? ""))
    return longAt + 1;
  return ENDS_A_NAME.test(second) ? 2 : 1;
}

/**
 * Parts "Name, Street 4, Town". `isNameAlone` says that this form of link
 * mostly holds no address, and `isListed` that it is a named place's link.
 */
export function splitName(
  text: string,
  { isNameAlone = false, isListed = false },
): NameAndAddress {
  const [, before, last] = NAME_LAST.exec(text) ?? [];
  if (last && !text.includes(", ")) return { name: last, address: before };
  const [, code, afterCode] = CODE_FIRST.exec(text) ?? [];
  // Addresses in the Gulf have dashes for commas.
  const dashed = text.split(" - ");
  if (!code && dashed.length > 2 && countryNamed(dashed.at(-1) ?? "")) {
    const [first = "", street = ""] = dashed[0]?.split(", ") ?? [];
    const name = isStreetLike(street) ? first : (dashed[0] ?? "");
    return { name, address: text.slice(name.length).replace(/^(?:,| -) /, "") };
  }
  const parts = (afterCode ?? text).split(/[,،] /);
  // After a plus code comes the name, or else only the code's town.
  const hasTownAfterName =
    parts.length > 2 || (isListed && parts[1] && !countryNamed(parts[1]));
  if (code && !hasTownAfterName) return { address: text };
  if (/^\d+$/.test(parts[0] ?? "")) return { name: text };
  const count = countNameParts(parts, isNameAlone && !code);
  const address = [code, ...parts.slice(count)].filter(Boolean).join(", ");
  return {
    name: parts.slice(0, count).join(", "),
    ...(address && { address }),
  };
}
