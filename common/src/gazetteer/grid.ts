import {
  distanceMeters,
  EARTH_RADIUS_METERS,
  type LatLng,
  RADIANS_PER_DEGREE,
} from "../geo";

const CELLS_PER_DEGREE = 4;
const COLUMNS = 360 * CELLS_PER_DEGREE;

const cellOf = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);
const keyOf = (row: number, column: number) =>
  row * COLUMNS + ((column + COLUMNS) % COLUMNS);

/** Points by position. Unlike a tree, it can be filled a few at a time. */
export class Grid<Item extends LatLng> {
  private readonly cells = new Map<number, Item[]>();

  add(item: Item): void {
    const key = keyOf(cellOf(item.lat), cellOf(item.lng));
    const cell = this.cells.get(key);
    if (cell) cell.push(item);
    else this.cells.set(key, [item]);
  }

  /** In no order. */
  within(point: LatLng, reachMeters: number) {
    const tall = reachMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
    const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE);
    const wide = Math.min(179, tall / squeeze);
    const [west, east] = [cellOf(point.lng - wide), cellOf(point.lng + wide)];
    const north = cellOf(Math.min(90, point.lat + tall));
    const found: { item: Item; meters: number }[] = [];
    for (let row = cellOf(Math.max(-90, point.lat - tall)); row <= north; row++)
      for (let column = west; column <= east; column++)
        for (const item of this.cells.get(keyOf(row, column)) ?? []) {
          const meters = distanceMeters(point, item);
          if (meters <= reachMeters) found.push({ item, meters });
        }
    return found;
  }
}
