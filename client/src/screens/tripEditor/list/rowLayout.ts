import type { TripStop } from "@/domain/trips/schema";
import { isInCard, sizeKey, usualHeight } from "./rowSizes";
import type { Row } from "./rows";

const SLIM_SLOT = 12;

export interface Span {
  top: number;
  bottom: number;
}
export type PlacedRow = Span & { row: Row };

export interface Layout {
  rows: PlacedRow[];
  /** The days in order, then the backup list. */
  sections: (Span & { list: number | null; cardTop: number })[];
  height: number;
}

export function layOutRows(
  rows: readonly Row[],
  measured: ReadonlyMap<string, number>,
  fontScale: number,
): Layout {
  const layout: Layout = { rows: [], sections: [], height: 0 };
  let sectionTop = 0;
  let cardTop = 0;
  for (const row of rows) {
    const top = layout.height;
    const bottom =
      top + (measured.get(sizeKey(row)) ?? usualHeight(row, fontScale));
    layout.height = bottom;
    layout.rows.push({ row, top, bottom });
    if (!isInCard(row)) cardTop = bottom;
    if (row.kind !== "footer") continue;
    layout.sections.push({ list: row.list, top: sectionTop, cardTop, bottom });
    sectionTop = bottom;
  }
  return layout;
}

export const sectionAt = ({ sections }: Layout, y: number) =>
  sections.find(section => y < section.bottom) ?? sections.at(-1);

/** Where a dragged stop would land, and the place that is marked for it. */
export interface Slot extends Span {
  dayIndex: number | null;
  position: number;
}

/** The rows stand still during a drag, so this is plainly what is under it. */
export function slotAt(layout: Layout, y: number, dragged: TripStop): Slot {
  const dayIndex = sectionAt(layout, y)?.list ?? null;
  const own = layout.rows.filter(({ row }) => row.list === dayIndex);
  const stops = own.filter(({ row }) => row.kind === "stop");
  const others = stops.filter(({ row }) => row.key !== dragged.id);
  const position = others.filter(
    ({ top, bottom }) => (top + bottom) / 2 < y,
  ).length;
  const [above, below] = [others[position - 1], others[position]];
  const isHome = dragged.dayIndex === dayIndex && dragged.position === position;
  const whole = isHome
    ? stops[position]
    : own.find(({ row }) => row.kind === "empty");
  const top = whole?.top ?? above?.bottom ?? below?.top ?? 0;
  const bottom = whole?.bottom ?? below?.top ?? top;
  const growth = Math.max(0, SLIM_SLOT - (bottom - top)) / 2;
  return { dayIndex, position, top: top - growth, bottom: bottom + growth };
}
