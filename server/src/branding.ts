// The part of the app's look (LOOK.md) that the reset page and its email use.

export const PRODUCT_NAME = 'Class Glance';

export const FONT_FAMILY = "Figtree, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif";

export const LIGHT_COLORS = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  text: '#1D2430',
  mutedText: '#5B6472',
  border: '#858B95',
  accent: '#2F4FC4',
  onAccent: '#FFFFFF',
  accentTint: '#E6EAFA',
  danger: '#B42B22',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#12151B',
  surface: '#1D222B',
  text: '#F1F2F5',
  mutedText: '#A2AAB8',
  border: '#687181',
  accent: '#9DB2FF',
  onAccent: '#101A44',
  accentTint: '#222B4A',
  danger: '#FF9A8E',
};

/** The tiles of the logo, which has the same colors in both color schemes. */
export const LOGO_TILES = {
  calm: { fill: '#9FDCC8', stroke: '#0A4636', path: 'M2 12c4-2.4 8-2.4 14 0s10 2.4 14 0' },
  low: {
    fill: '#FFD884',
    stroke: '#5C3A00',
    path: 'M2 12c2.3-7 4.7-7 7 0s4.7 7 7 0 4.7-7 7 0 4.7 7 7 0',
  },
  high: {
    fill: '#C5352B',
    stroke: '#FFFFFF',
    path: 'M2 12h2l3-9 4.5 18 4.5-18 4.5 18 4.5-18 3 9h2',
  },
};
