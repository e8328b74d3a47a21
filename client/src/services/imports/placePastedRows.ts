import { findByName } from "@saved-places/common/gazetteer";
import type { LatLng } from "@saved-places/common/geo";
import { mapPaced, type Pace, partOf } from "@saved-places/common/pace";
import { hintAt } from "@/domain/exchange/listHints";
import type { PlacedRow } from "@/domain/exchange/placedRow";
import type { PastedList } from "@/domain/exchange/readers/pastedList";
import { describeLocality } from "@/domain/places/countries";
import { findLocality } from "@/services/locality";
import { placeRow } from "./placeRows";
import { townOfHeading } from "./untangleLines";

const MOST_SPOTS_OF_A_LINE = 5;
/** A sight of this rank or better may stand alone in a list of another country's. */
const FAMOUS_RANK = 2;

const namedExactly = async (text = "") =>
  (await findByName(text).catch(() => []))
    .filter(hit => hit.isFullMatch)
    .slice(0, MOST_SPOTS_OF_A_LINE);

/** A name that has to wait keeps the list's town, to be looked for there. */
async function withTown(row: PlacedRow, near?: LatLng): Promise<PlacedRow> {
  if (!near || row.point || row.address || row.link) return row;
  const locality = await findLocality(near);
  return locality.city ? { ...row, town: describeLocality(locality) } : row;
}

/** The lines help each other: among Kyoto's sights, a name means Kyoto's. */
export async function placePastedRows(
  { rows, headings }: PastedList,
  pace: Pace,
): Promise<PlacedRow[]> {
  const spots = await mapPaced(rows, partOf(pace, 0, 0.5), async row => {
    const { point } = await placeRow(row);
    return point ? [point] : namedExactly(row.name);
  });
  const lines = await mapPaced(rows, partOf(pace, 0.5, 1), async (row, at) => {
    const near = (await townOfHeading(headings[at])) ?? hintAt(spots, at);
    const hint = { near, isNearAView: true };
    return {
      row,
      near,
      placed: await withTown(await placeRow(row, { hint }), near),
    };
  });
  const countries = lines.flatMap(({ placed }) => placed.countryCode ?? []);
  // A café in Kyoto may be called Paris.
  return lines.map(({ row, near, placed }) => {
    const { best, countryCode } = placed;
    const isAloneAbroad =
      near &&
      best &&
      !row.address &&
      !row.link &&
      countries.length > 2 &&
      countries.filter(code => code === countryCode).length === 1;
    const isFamous = !best?.isTown && (best?.rank ?? Infinity) <= FAMOUS_RANK;
    return isAloneAbroad && !isFamous ? row : placed;
  });
}
