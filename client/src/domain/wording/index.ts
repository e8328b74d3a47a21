/** "25,000". */
export const formatCount = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ",");

/** "1 trip", "2 trips". */
export const counted = (count: number, noun: string, plural = `${noun}s`) =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`;

/** "45 min", "2 h", "6 h 13 min", to the nearest minute. */
export function formatDuration(seconds: number): string {
  const total = Math.round(seconds / 60);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "120 m", "1.4 km", "38 km". */
export function formatDistance(meters: number): string {
  if (meters < 999.5) return `${Math.round(meters)} m`;
  const km = Number((meters / 1000).toFixed(meters < 10_000 ? 1 : 0));
  return `${km < 1000 ? km : formatCount(km)} km`;
}

export const markEstimate = (figure: string, isEstimate: boolean) =>
  isEstimate ? `≈ ${figure}` : figure;

/** "Walk 25 min · Stay 1 h", leaving out what is absent. */
export const joinDetails = (...details: (string | false | undefined)[]) =>
  details.filter(Boolean).join(" · ");

const JOINS_PREVIOUS = /\p{M}|\u200d|[\u{1f3fb}-\u{1f3ff}]/u;

/** At most `maxLength` code points, ending on a whole character. */
export function cutText(text: string, maxLength: number): string {
  const points = [...text];
  let end = maxLength;
  while (
    end > 1 &&
    (JOINS_PREVIOUS.test(points[end] ?? "") || points[end - 1] === "\u200d")
  )
    end--;
  return points.slice(0, end).join("");
}

/** As `cutText`, with "…" if anything is left out. */
export function abridge(text: string, maxLength: number): string {
  const shown = cutText(text, maxLength);
  return shown === text ? text : `${shown.trimEnd()}…`;
}

/** For the screen: a line never breaks inside "Stay 1 h 5 min", "≈ 2.2 km" or "9:30 AM". */
export const keepFiguresWhole = (text: string) =>
  text.replace(
    /(?:Stay |≈ )?[\d.]+ (?:h \d+ min|h|min|km|m|AM|PM)\b/g,
    figure => figure.replace(/ /g, "\u00a0"),
  );
