import { cutText } from "@/domain/wording";

/** File systems take 255 bytes, and a character may need four. */
const MAX_STEM_LENGTH = 50;

/** A trip's name as a file's: its letters and digits, joined by hyphens. */
export function fileStem(name: string): string {
  const words = cutText(name, MAX_STEM_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join("-") ?? "trip";
}
