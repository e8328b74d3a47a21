export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const GUTTER = 24;
/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** The app's width in a wide window. */
export const COLUMN_WIDTH = 480;
