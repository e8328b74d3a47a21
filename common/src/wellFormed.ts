const HALF_CHARACTER = /[\ud800-\udfff]/gu;

/** Drops half an emoji, which no URL or UTF-8 file can hold. */
export const wellFormed = (text: string) => text.replace(HALF_CHARACTER, "");
