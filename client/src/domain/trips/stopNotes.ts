import type { PlannedStop } from "@/domain/schedule/plan";

/** The stop's own note, then its place's. */
export const notesOf = ({ stop, place }: PlannedStop) =>
  [...new Set([stop.note, place.note])].flatMap(note => note || []);
