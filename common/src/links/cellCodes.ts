import { toPoint } from "../coordinates";

const LETTERS_AND_DIGITS =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789";

/**
 * The middle of the cell that a code names. Each of its bits halves the world,
 * along one axis and then the other.
 */
function locateCell(code: string, alphabet: string, first: "lat" | "lng") {
  const values = [...code].map(letter => alphabet.indexOf(letter));
  if (values.length === 0 || values.includes(-1)) return undefined;
  const width = Math.log2(alphabet.length);
  const bits = values.flatMap(value => [
    ...value.toString(2).padStart(width, "0"),
  ]);
  const along = (axis: "lat" | "lng", half: number) => {
    const degrees = bits
      .filter((_, at) => (at % 2 === 0) === (axis === first))
      .reduce(
        (sum, bit, at) => sum + (bit === "1" ? half : -half) / 2 ** (at + 1),
        0,
      );
    return Number(degrees.toFixed(6));
  };
  return toPoint(along("lat", 90), along("lng", 180));
}

export const locateGeohash = (code: string) =>
  locateCell(code, "0123456789bcdefghjkmnpqrstuvwxyz", "lng");

/** Dashes at the end give the zoom, and "@" is an older "~". */
export const locateOpenStreetMapCode = (code: string) =>
  locateCell(
    code.replace(/[-=]+$/, "").replace(/@/g, "~"),
    `${LETTERS_AND_DIGITS}_~`,
    "lng",
  );

/** The first letter gives the zoom. */
export const locateOrganicMapsCode = (code: string) =>
  locateCell(code.slice(1), `${LETTERS_AND_DIGITS}-_`, "lat");
