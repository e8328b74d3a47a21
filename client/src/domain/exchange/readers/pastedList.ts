import { parseCoordinates } from "@saved-places/common/coordinates";
import { findLinks } from "@saved-places/common/links/findLinks";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import { emptyReading, type Reading, type Row } from "@/domain/exchange/row";
import { joinNotes } from "@/domain/places/notes";
import { DAY, isSmallTalk, isTotal, startsWithDay } from "./headings";

const BULLET =
  /^(?:(?:[-*+](?=\s|\p{L})|[•·‣◦▪●○■□☐☑✓✔–—→>・①-⑳]|\[[ xX]?\]|[(#]?\d{1,3}(?:[.)．、](?!\d)|\s?[-–:]\s)|[a-z]\)|\d\ufe0f?\u20e3)\s*)+/u;
const EMOJI = String.raw`(?:[\u2600-\u27bf\u2b50\u{1f000}-\u{1faff}]|\ufe0f|\u200d)`;
const EMOJI_AT_ENDS = new RegExp(
  `^(?:\\s|${EMOJI})+|(?:\\s?${EMOJI}){1,12}$`,
  "gu",
);
/** What a chat app puts before each copied message: "[10/01/2027, 18:02] Anna: ". */
const CHAT_STAMP =
  /^\u200e?(?:\[[^\]]{0,14}\d:\d\d[^\]]{0,18}\]|[\d./]{6,10},? \d\d?:\d\d(?:\s?[ap]m)? -) [^:]{1,40}: /i;
const MARKDOWN_LINK = /\[([^[\]]+)\]\((https?:\S+)\)/g;
const WEB_LINK = /https?:\/\/\S+/g;
const WHEN = `${DAY}|morning|afternoon|evening|breakfast|lunch|dinner|(?:mon|tues|wednes|thurs|fri|satur|sun)day|\\d\\d?:\\d\\d(?: ?[ap]m)?|\\d\\d? ?[ap]m`;
const HEADING = new RegExp(`^#+ |[:：]$|^(?:${WHEN})$`, "i");
/** Words before the name that belong in the note. */
const LEAD_IN = new RegExp(
  `^(?:(?:${WHEN})(?: ?[-–—:]| at) |\\d\\d?:\\d\\d |(?:(?:also|definitely|you (?:must|have to|should)) )?(?:visit|check out|go to|don['’]t miss) )`,
  "i",
);
/** A dash, an arrow, a colon, a bracket, the end of a clause or sentence, or "at night". */
const NOTE_START =
  /\s(?:[-–—|]+|[-=]*>|→)\s|\s?—\s?|\s[-–](?=\p{L})|[-–:;]\s|\s(?=(?:at|for|in the) (?:night|dawn|dusk|sunrise|sunset|morning|afternoon|evening|breakfast|brunch|lunch|dinner|drinks|coffee)\b|on (?:[Mm]on|[Tt]ues|[Ww]ednes|[Tt]hurs|[Ff]ri|[Ss]atur|[Ss]un)days?\b|for [a-z]+ing\b)|：|\s(?=\()|(?=（)|,\s(?=\p{Ll})|[.!]\s(?=\S+\s\S+\s)/gu;
const SHORT_WORD_AT_END = /(?:^|[\s.])\p{L}{1,3}$/u;
const ADDRESS =
  /\b\d{4,6}\b|\d.*,|,.*\d|^\d+\w? \S+ (?:st|street|ave|road|rd)\b/i;
/** "Katz's, 205 E Houston St". A name with a number in it may be the street itself. */
const NAME_AND_STREET =
  /^([^\d,]+), (\d+\S* \p{L}.*|\p{L}[^\d,]* \d+\w?(?:,.*)?)$/u;
const SENTENCE = /^(?:\S+ ){4}.*[.!?]$/;
/** How advice about a place begins, unlike the name of another. */
const ADVICE =
  /^(?:go(?! to)|book|buy|bring|take|get|try|ask|order|arrive|allow|avoid|skip|wear|don['’]t(?! miss)|opens?|closed?s?|free|best (?:at|in|to|for|time)|very|cash|tickets?|entry|about|it|its|you|we|no|worth|[€$£¥]\d+)(?![\p{L}-])/iu;
const MOST_LINES_OF_A_SHARE = 3;

interface Line {
  words: string;
  /** Its first map link. Other links stay among `otherLinks`. */
  link?: string;
  otherLinks: string[];
  isBulleted: boolean;
  indent: number;
  followsGap: boolean;
}

function readLine(raw: string, followsGap: boolean): Line {
  const unmarked = raw
    .trim()
    .replace(CHAT_STAMP, "- ")
    // A blog numbers its places in headings.
    .replace(/\*\*|__|^#+ (?=\d+[.)] )/g, "");
  const bare = unmarked.replace(BULLET, "").replace(MARKDOWN_LINK, "$1 $2 ");
  const link = findLinks(bare)[0]?.link.text;
  const rest = link ? bare.replace(link, "") : bare;
  const words = rest
    .replace(WEB_LINK, "")
    .trim()
    // Cells copied from a table are a tab apart.
    .replace(/\t+/g, " - ")
    .replace(/\s+/g, " ");
  return {
    words: (words === bare ? words : words.replace(/\( ?\)|[-–—: ]{1,4}$/g, ""))
      .replace(EMOJI_AT_ENDS, "")
      .trim(),
    link,
    otherLinks: rest.match(WEB_LINK) ?? [],
    isBulleted: BULLET.test(unmarked),
    indent: raw.search(/\S/),
    followsGap,
  };
}

const readLines = (text: string) =>
  text
    .split(/\r\n?|\n/)
    .flatMap((raw, at, all) =>
      /[\p{L}\p{N}]/u.test(raw) ? readLine(raw, !all[at - 1]?.trim()) : [],
    );

/** "Name - why to go". The full stop of "St." or "Mt." ends nothing. */
function splitNote(words: string): [name: string, note?: string] {
  for (const { 0: mark, index } of words.matchAll(NOTE_START)) {
    const name = words.slice(0, index);
    if (!name || (mark[0] === "." && SHORT_WORD_AT_END.test(name))) continue;
    const note = words.slice(index + mark.length);
    return [name, note.replace(/^[(（]([^()（）]*)[)）]$/, "$1")];
  }
  return [words.replace(/(\p{L}{4})[.!,]{1,3}$/u, "$1")];
}

function toRow({ words, link, otherLinks }: Line): Row {
  const point = parseCoordinates(words);
  if (point) return { point, link, lists: [] };
  const leadIn = LEAD_IN.exec(words)?.[0] ?? "";
  const [title, note] = splitNote(words.slice(leadIn.length));
  const [, name = title, address] = NAME_AND_STREET.exec(title) ?? [];
  const notedPoint = note ? parseCoordinates(note) : undefined;
  const when = new RegExp(WHEN, "i").exec(leadIn)?.[0];
  const isOnlyALink = !name && !link;
  return {
    name: name.trim() || undefined,
    address,
    point: notedPoint,
    link: isOnlyALink ? otherLinks[0] : link,
    note: joinNotes([
      when,
      notedPoint ? undefined : note,
      ...otherLinks.slice(isOnlyALink ? 1 : 0),
    ]),
    lists: [],
  };
}

/** A blog's paragraph under a numbered place. */
const isParagraphOf = (opening: Line | undefined, line: Line) =>
  Boolean(opening?.isBulleted) &&
  !line.isBulleted &&
  !line.link &&
  SENTENCE.test(line.words);

/** Adds a line to the row above, if it only says more about that place. */
function continues(row: Row, opening: Line, line: Line): boolean {
  const isParagraph = isParagraphOf(opening, line);
  if ((line.followsGap && !isParagraph) || (line.link && row.link))
    return false;
  const isBelow = line.indent > opening.indent;
  if (line.isBulleted && !isBelow) return false;
  const isAddress =
    !isParagraph && !row.address && !row.link && ADDRESS.test(line.words);
  if (isAddress && !line.link && splitNote(line.words)[1] === undefined)
    row.address = line.words;
  else if (!line.words || isBelow || (opening.isBulleted && !line.link))
    row.note = joinNotes([row.note, line.words, ...line.otherLinks]);
  else return false;
  row.link ??= line.link;
  return true;
}

export interface PastedList extends Reading {
  /** The heading above each row, which may name its town. */
  headings: (string | undefined)[];
  /** Rows such as "Day 1 - Tokyo" with more lines under them: headings too, if they name a town. */
  dayTitles: Set<Row>;
}

/** Bullets under a line are places of a town, unless most are advice. Then they are that line's note. */
function indentAdvice(lines: Line[]): Line[] {
  lines.forEach((line, at) => {
    const isUnder = (other?: Line) =>
      other?.isBulleted && (!line.isBulleted || other.indent > line.indent);
    let end = at + 1;
    while (isUnder(lines[end])) end++;
    const bullets = lines.slice(at + 1, end);
    const advice = bullets.filter(({ words }) => ADVICE.test(words));
    if (advice.length * 2 <= bullets.length || bullets[0]?.followsGap) return;
    if (!line.isBulleted && !line.followsGap) return;
    line.words = line.words.replace(/^#+ |[:：]$/g, "");
    for (const bullet of bullets)
      Object.assign(bullet, {
        isBulleted: false,
        followsGap: false,
        indent: line.indent + 1,
      });
  });
  return lines;
}

/** Reads lines as a friend or a blog writes them. */
export function readPastedList(text: string): PastedList {
  const lines = indentAdvice(readLines(text));
  const list: PastedList = {
    ...emptyReading(),
    headings: [],
    dayTitles: new Set(),
  };
  const hasBullets = lines.some(line => line.isBulleted);
  let heading: string | undefined;
  let opening: Line | undefined;
  lines.forEach((line, at) => {
    const next = lines[at + 1];
    const introducesBullets =
      next?.isBulleted &&
      (line.isBulleted
        ? next.indent > line.indent && startsWithDay(line.words)
        : line.followsGap && !line.link && !isParagraphOf(opening, line));
    const namesTextBelow =
      line.isBulleted && next && !next.isBulleted && !startsWithDay(line.words);
    const namesLinkBelow = next?.link && !next.words && !next.followsGap;
    const isGreeting =
      at === 0 &&
      hasBullets &&
      !line.isBulleted &&
      !line.link &&
      next?.followsGap;
    if (
      isGreeting ||
      introducesBullets ||
      (HEADING.test(line.words) && !namesLinkBelow && !namesTextBelow)
    ) {
      heading = line.words.replace(/^#+ |[:：]$/g, "");
      list.skipped.heading += 1;
      opening = undefined;
      return;
    }
    const row = toRow({ ...line, words: line.words.replace(/:$/, "") });
    const isNoPlace =
      isTotal(row.name ?? "") || (!line.isBulleted && isSmallTalk(line.words));
    if (isNoPlace && !row.address && !row.link && !row.point) {
      list.skipped.heading += 1;
      opening = undefined;
      return;
    }
    const isDay = startsWithDay(line.words);
    const above = list.rows[list.rows.length - 1];
    if (above && opening && !isDay && continues(above, opening, line)) return;
    opening = line;
    if (
      isDay &&
      !line.link &&
      next &&
      !startsWithDay(next.words) &&
      !ADVICE.test(next.words)
    ) {
      list.dayTitles.add(row);
      // What follows a day's title is its first place, and never its address.
      opening = undefined;
    }
    list.rows.push(row);
    list.headings.push(heading);
  });
  return list;
}

/** Whether a text names several places, and is not just what map apps share. */
export function isPastedList(text: string): boolean {
  if (!text.includes("\n") || /^\s*BEGIN:VCARD/i.test(text)) return false;
  // The link reader is the one to refuse a text that is too long.
  if (text.length > MAX_SHARED_TEXT_LENGTH) return false;
  const lines = readLines(text);
  const { rows } = readPastedList(text);
  if (rows.length < 2) return false;
  if (lines.some(line => line.isBulleted)) return true;
  const linkCount = lines.filter(line => line.link).length;
  if (linkCount === 0) return !parseCoordinates(text.replace(/\s+/g, " "));
  const areShares =
    lines.length <= linkCount * MOST_LINES_OF_A_SHARE &&
    lines.every(line => !(line.link && line.words)) &&
    !lines[lines.length - 1]?.words;
  return !areShares && rows.some(row => !row.link || row.note);
}
