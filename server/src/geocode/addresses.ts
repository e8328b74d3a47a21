const countries = new Intl.DisplayNames("en", { type: "region" });

export const countryName = (code = "") =>
  /^[A-Z]{2}$/.test(code) ? countries.of(code) : undefined;

export const joinAddress = (...parts: (string | undefined)[]) =>
  [...new Set(parts.filter(Boolean))].join(", ");
