/** How much of a file's start tells its kind. */
export const START_BYTES = 8_192;

export type FileKind =
  | "zip"
  | "tarball"
  | "workbook"
  | "kml"
  | "gpx"
  | "geoJson"
  | "otherJson"
  | "table"
  | "unknown";

const GEO_JSON = /"type"\s*:\s*"Feature(?:Collection)?"|"features"\s*:\s*\[/;

/** By content, since names are translated and extensions lie. `text` is `bytes` decoded. */
export function kindOf(bytes: Uint8Array, text: string): FileKind {
  const [first, second] = bytes;
  if (text.startsWith("PK") && (bytes[2] ?? 0) < 8) return "zip";
  if (first === 0x1f && second === 0x8b) return "tarball";
  if (first === 0xd0 && second === 0xcf) return "workbook";
  if (/^\s*</.test(text)) {
    if (/<(?:\w+:)?gpx\b|<!DOCTYPE gpx/.test(text)) return "gpx";
    return /<(?:\w+:)?(?:kml|Document|Placemark)\b|<!ENTITY/.test(text)
      ? "kml"
      : "unknown";
  }
  if (GEO_JSON.test(text)) return "geoJson";
  if (/^\s*(?:\{|\[\s*[[{\]])/.test(text)) return "otherJson";
  return text.includes("\0") ? "unknown" : "table";
}
