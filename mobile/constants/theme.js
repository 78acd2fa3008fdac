import palette from './palette.json';

/** A palette colour at an opacity from 0 to 1. */
export const faded = (colour, opacity) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** Colours by role. A `tone` prop names one of these. The palette is JSON for app.config.js. */
export const COLORS = {
  ...palette,
  placeholder: '#9DB0C7',
  scrim: faded(palette.deepest, 0.78),
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16, card: 14 };

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

/** The app's width in a wide browser window. */
export const COLUMN_WIDTH = 440;

/** Below this value of `useScaledWidth`, two-column layouts collapse to one column. */
export const TWO_COLUMN_MIN_WIDTH = 300;

export const SHADOWS = {
  glow: `0 6px 18px ${faded(palette.main, 0.35)}`,
  float: `0 8px 24px ${faded(palette.deepest, 0.6)}`,
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

/** Text styles by role: Outfit for headings and prices, DM Sans for the rest. */
export const TYPE = {
  hero: face('Outfit_700Bold', 34, 38),
  display: face('Outfit_700Bold', 28, 34),
  title: face('Outfit_700Bold', 22, 27),
  heading: face('Outfit_600SemiBold', 18, 23),
  section: { ...face('Outfit_600SemiBold', 14, 18), letterSpacing: 1, textTransform: 'uppercase' },
  body: face('DMSans_400Regular', 16, 22),
  bodyStrong: face('DMSans_600SemiBold', 16, 22),
  small: face('DMSans_400Regular', 14, 19),
  smallStrong: face('DMSans_600SemiBold', 14, 19),
  caption: face('DMSans_400Regular', 12, 16),
  captionStrong: face('DMSans_600SemiBold', 12, 16),
};
