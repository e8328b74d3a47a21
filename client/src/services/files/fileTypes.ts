/** What each kind of file is called on the web and Android, and on iOS. */
const FILE_TYPES = {
  json: { mimeType: "application/json", UTI: "public.json" },
  ics: { mimeType: "text/calendar", UTI: "com.apple.ical.ics" },
  kml: {
    mimeType: "application/vnd.google-earth.kml+xml",
    UTI: "com.google.earth.kml",
  },
};

type Extension = keyof typeof FILE_TYPES;
export type FileName = `${string}.${Extension}`;

export const fileTypeOf = (name: FileName) =>
  FILE_TYPES[name.slice(name.lastIndexOf(".") + 1) as Extension];
