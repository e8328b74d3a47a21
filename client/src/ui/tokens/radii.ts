export const radius = {
  tag: 4,
  small: 10,
  control: 12,
  toast: 14,
  card: 16,
  sheet: 24,
  pill: 999,
};
