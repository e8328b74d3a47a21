const PLAIN_ASCII = /^[ -_a-~]*$/;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Kana
// voicing and Indic or Thai signs make another word, so they stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652\u0670]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

const KEYBOARD_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ħ: "h",
  ı: "i",
  ŋ: "n",
  ŧ: "t",
  ə: "e",
  ς: "σ",
};
const OFF_KEYBOARD = new RegExp(
  `[${Object.keys(KEYBOARD_FORMS).join("")}]`,
  "g",
);

/** Text as it is compared in searches and duplicate checks. */
export function foldText(text: string): string {
  const folded = PLAIN_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .replace(/[‘’‚‛′`´ʻʼʾʿ]/g, "'")
        .replace(/[“”„‟″«»]/g, '"')
        .normalize("NFKD")
        .toLowerCase()
        // The breve makes й a letter of its own.
        .replace(/и\u0306/g, "й")
        .replace(OPTIONAL_MARKS, "")
        .replace(INVISIBLE, "")
        .replace(OFF_KEYBOARD, letter => KEYBOARD_FORMS[letter] ?? letter)
        .replace(/[‐-―−]/g, "-")
        .normalize("NFC");
  return folded.replace(/\s+/g, " ").trim();
}

/** Only letters and digits survive, so text can never act as a query's syntax. */
export const wordsOf = (text = ""): string[] =>
  foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
