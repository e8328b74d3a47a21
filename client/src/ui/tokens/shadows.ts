export const lightShadows = {
  card: "0 0 0 1px #14182814, 0 1px 2px #1418280D, 0 14px 36px -18px #1418282E",
  control: "0 2px 6px #00000014",
  floating: "0 4px 10px #0000001F",
  dialog: "0 24px 48px #0000001F",
  primaryButton: "inset 0 1px 0 #FFFFFF38, 0 8px 18px -8px #0069DB8C",
  strongButton: "inset 0 1px 0 #FFFFFF29, 0 8px 18px -8px #00000073",
};
export type Shadows = typeof lightShadows;

/** In the dark, cards lift by tone. */
export const darkShadows: Shadows = {
  ...lightShadows,
  card: "0 0 0 1px #FFFFFF0F",
  control: "0 0 0 1px #FFFFFF1A",
  floating: "0 0 0 1px #FFFFFF1A, 0 4px 10px #00000066",
};
