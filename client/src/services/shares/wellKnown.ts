// What placing asks of the gazetteer. A browser that cannot load it knows nothing.
import { countryNamed } from "@saved-places/common/addressParts";
import {
  findByName,
  sightsNear,
  townNamesNear,
} from "@saved-places/common/gazetteer";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type { Address } from "@/domain/shares/placing/fitAddress";
import { wordsOfName } from "@/domain/shares/placing/fitName";
import { isSettlement } from "@/domain/shares/placing/placeKinds";
import { VIEW_REACH_METERS } from "@/domain/shares/placing/weighHit";

const CELLS_PER_DEGREE = 10;
const CELL_REACH_METERS = VIEW_REACH_METERS + 10_000;
const MOST_LOOKALIKES = 3;
const MOST_REMEMBERED = 500;

/** The rows of one file mostly lie in a few towns, so answers are kept. */
function remembering<Answer>() {
  const answers = new Map<string, Promise<Answer[]>>();
  return (key: string, ask: () => Promise<Answer[]>) => {
    if (answers.size >= MOST_REMEMBERED) answers.clear();
    const answer =
      answers.get(key) ??
      ask().catch(() => {
        answers.delete(key);
        return [];
      });
    answers.set(key, answer);
    return answer;
  };
}
const rememberSights = remembering<GeocodeHit>();
const rememberTowns = remembering<GeocodeHit>();
const rememberTownWords = remembering<string>();

function cellOf({ lat, lng }: LatLng) {
  const snap = (degrees: number) =>
    Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const centre = { lat: snap(lat), lng: snap(lng) };
  return { centre, key: `${centre.lat} ${centre.lng}` };
}

export function findSightsAround(point: LatLng) {
  const { centre, key } = cellOf(point);
  return rememberSights(key, () => sightsNear(centre, CELL_REACH_METERS));
}

export const loadStreets = () =>
  import("@saved-places/common/gazetteer/streets").then(
    ({ streetsOf }) => streetsOf,
    () => undefined,
  );

const tellingWords = new Map<string, string>();

/** The longest word of its own, which any spelling of the name holds. */
function tellingWordOf(name: string) {
  let word = tellingWords.get(name);
  if (word === undefined) {
    const [longest] = wordsOfName(name).sort(
      (a, b) =>
        Number(!b.senses) - Number(!a.senses) || b.text.length - a.text.length,
    );
    word = longest?.text ?? name;
    tellingWords.set(name, word);
  }
  return word;
}

/** Spares most rows of a long list a search of the whole world. */
async function mayNameTown(
  name: string,
  { centre, key }: ReturnType<typeof cellOf>,
) {
  const words = await rememberTownWords(key, async () =>
    (await townNamesNear(centre, CELL_REACH_METERS)).map(tellingWordOf),
  );
  const letters = wordsOfName(name)
    .map(word => word.text)
    .join("");
  return words.some(word => letters.includes(word));
}

/** With `near`, towns far from it may be left out. */
export async function findTownsNamed(name: string, near?: LatLng) {
  const cell = near && cellOf(near);
  if (cell && !(await mayNameTown(name, cell))) return [];
  return rememberTowns(`${cell?.key} ${name}`, async () =>
    (await findByName(name, cell?.centre)).filter(
      hit => hit.isFullMatch && isSettlement(hit),
    ),
  );
}

/** What a search for the name would list, around `town` if that is known. */
export const findLookalikes = async (name: string, town?: LatLng) =>
  (await findByName(name, town).catch(() => []))
    .filter(hit => !town || distanceMeters(town, hit) <= VIEW_REACH_METERS)
    .slice(0, MOST_LOOKALIKES);

/** The smallest known town that the address names, near the hint if there is one. */
export async function findTown({ towns, countryCode }: Address, near?: LatLng) {
  for (const [at, name] of towns.entries()) {
    // A country's name is a town's only where nothing else is: Monaco, Singapore.
    const country = countryNamed(name);
    const isLast = towns.slice(at + 1).every(countryNamed);
    const found = (await findTownsNamed(name, near)).filter(hit => {
      const wanted = country ?? countryCode;
      if (wanted && hit.countryCode !== wanted) return false;
      if (near) return distanceMeters(near, hit) <= VIEW_REACH_METERS;
      // With no hint, a part that more parts follow may be a street's name.
      return (
        isLast ||
        towns
          .slice(at + 1)
          .some(part => part === hit.region || part === hit.city)
      );
    });
    if (found[0]) return found[0];
  }
  return undefined;
}
