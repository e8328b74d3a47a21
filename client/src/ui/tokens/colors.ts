/** A colour for text and icons, with the tint that it is readable on. */
export interface Hue {
  ink: string;
  tint: string;
}

const hue = (ink: string, tint: string): Hue => ({ ink, tint });

export const lightColors = {
  page: "#FFFFFF",
  /** Behind the first-run card, and beside the app in a wide window. */
  backdrop: "#EDEDED",
  card: "#FFFFFF",
  field: "#F4F4F4",
  track: "#EAEAEE",
  button: "#EDEDED",
  /** The chosen segment on a track. */
  thumb: "#FFFFFF",
  text: "#111114",
  textSecondary: "#66666E",
  outline: "#8A8A92",
  divider: "#E6E6EA",
  primary: "#0069DB",
  primaryDeep: "#005FC7",
  onPrimary: "#FFFFFF",
  /** Route buttons, chosen filters and ticks. */
  strong: "#111114",
  strongLift: "#3C3C3E",
  onStrong: "#FFFFFF",
  toast: "#26262C",
  scrim: "rgba(0, 0, 0, 0.45)",
  hues: {
    accent: hue("#0069DB", "#EAF1FE"),
    danger: hue("#C0392B", "#FEF1F1"),
    caution: hue("#A65E00", "#FFF4E0"),
    water: hue("#0C7A7A", "#E9F6F6"),
    idea: hue("#4A3DBF", "#F0EBFF"),
    neutral: hue("#66666E", "#EAEAEE"),
    coral: hue("#B84933", "#FFECE7"),
    amber: hue("#A65E00", "#FFF4E0"),
    blue: hue("#086DD2", "#EFF4FF"),
    teal: hue("#0C7A7A", "#E3F6F6"),
    magenta: hue("#C519A5", "#FFEBFB"),
    green: hue("#197E46", "#E7F7EC"),
    violet: hue("#6D3BE0", "#F5EFFF"),
    charcoal: hue("#373737", "#F4F4F4"),
    grey: hue("#6C6C6C", "#F4F4F4"),
  },
};
export type Colors = typeof lightColors;
export type HueName = keyof Colors["hues"];

export const darkColors: Colors = {
  page: "#0E0E11",
  backdrop: "#000000",
  card: "#1A1A1F",
  field: "#26262C",
  track: "#303038",
  button: "#303038",
  thumb: "#0E0E11",
  text: "#F4F4F6",
  textSecondary: "#A9A9B3",
  outline: "#8A8A92",
  divider: "#303038",
  primary: "#0069DB",
  primaryDeep: "#005FC7",
  onPrimary: "#FFFFFF",
  strong: "#F4F4F6",
  strongLift: "#F4F4F6",
  onStrong: "#111114",
  toast: "#3C3C44",
  scrim: "rgba(0, 0, 0, 0.65)",
  hues: {
    accent: hue("#74B4FF", "#15283F"),
    danger: hue("#FF958A", "#3A1D1B"),
    caution: hue("#F2B45C", "#36290F"),
    water: hue("#5FD0CB", "#112E2E"),
    idea: hue("#B7AEFF", "#262145"),
    neutral: hue("#A9A9B3", "#303038"),
    coral: hue("#FF9C85", "#3A211C"),
    amber: hue("#F2B45C", "#36290F"),
    blue: hue("#7DB9FF", "#15283F"),
    teal: hue("#5FD0CB", "#112E2E"),
    magenta: hue("#F78FE2", "#381A33"),
    green: hue("#6BD497", "#142E1F"),
    violet: hue("#BCA2FF", "#2A2047"),
    charcoal: hue("#D9D9DE", "#2B2B31"),
    grey: hue("#B0B0B8", "#2B2B31"),
  },
};
