// The lines of a list or a sheet that are not places.

/** "Day 2", in the languages that columns are known in. */
export const DAY = String.raw`(?:day|tag|jour|d[ií]a|giorno|dag) ?\d+|\d+ ?(?:日目|일차)`;

const STARTS_WITH_DAY = new RegExp(`^(?:${DAY})(?!\\w)`, "i");
const TOTAL =
  /^(?:(?:sub|grand |day |trip )?-?total[es]?|totaal|sum|summe|gesamt|gesamtsumme|合計|小計|합계)(?: (?:costs?|budget|price|days?|time|km))?[\s\d:.,=~≈€$£¥₩-]*(?:eur|euros?|usd|gbp|yen)?$/i;

/** A whole line that only greets or signs off. "Hi-Lo Bar" and "Love Park" are places. */
const GREETING =
  /^(?:(?:hi+|hey+|hello|hola|ciao|ok(?:ay)?|so|omg)(?: \p{L}+)?[!,.]+.*\b(?:here|lists?|tips|recs|recommendations|favou?rites|excited)\b|(?:hi+|hey+)[!,.]*$|here(?:['’]s| is| are) (?:my|our|some|the|a few) )/iu;
const SIGN_OFF =
  /^(?:(?:have (?:fun|an? [\w ]{1,20} (?:time|trip))|enjoy(?: it| your \w+)?|safe travels|bon voyage|cheers|love you|x[xo]+)[\s!.,]*)+$|^(?:let me know|hope (?:this|that|it|you)) /i;

export const isSmallTalk = (text: string) =>
  GREETING.test(text) || SIGN_OFF.test(text);

export const startsWithDay = (text: string) => STARTS_WITH_DAY.test(text);

export const isTotal = (name: string) => TOTAL.test(name);
