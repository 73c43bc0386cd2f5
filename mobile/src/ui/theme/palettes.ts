import type { ClassColor } from '@classroom/domain/snapshot';

const lightPalette = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  separator: '#E4E1DA',
  text: '#1D2430',
  muted: '#5B6472',
  border: '#858B95',
  accent: '#2F4FC4',
  onAccent: '#FFFFFF',
  accentTint: '#E6EAFA',
  danger: '#B42B22',
  onDanger: '#FFFFFF',
  connected: '#17805F',
  calm: '#9FDCC8',
  onCalm: '#0A4636',
  calmMark: '#4FB597',
  low: '#FFD884',
  onLow: '#5C3A00',
  lowMark: '#EDB03A',
  high: '#C5352B',
  onHigh: '#FFFFFF',
  noData: '#EEECE7',
  onNoData: '#555C68',
  privacyCalm: '#DCE1EA',
  onPrivacyCalm: '#273142',
  privacyLow: '#AAB5C8',
  onPrivacyLow: '#1A2230',
  privacyHigh: '#4B5A75',
  onPrivacyHigh: '#FFFFFF',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  background: '#12151B',
  surface: '#1D222B',
  separator: '#2C323D',
  text: '#F1F2F5',
  muted: '#A2AAB8',
  border: '#687181',
  accent: '#9DB2FF',
  onAccent: '#101A44',
  accentTint: '#222B4A',
  danger: '#FF9A8E',
  onDanger: '#330704',
  connected: '#5FD3AB',
  calm: '#14524A',
  onCalm: '#C2F2E0',
  calmMark: '#3FA58A',
  low: '#7A5400',
  onLow: '#FFEBBD',
  lowMark: '#DDA42F',
  high: '#FF7B6B',
  onHigh: '#330704',
  noData: '#191D24',
  onNoData: '#A2AAB8',
  privacyCalm: '#2A3241',
  onPrivacyCalm: '#D9DFEA',
  privacyLow: '#505E78',
  onPrivacyLow: '#F4F6FA',
  privacyHigh: '#AEBAD0',
  onPrivacyHigh: '#141A25',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };

/** The same in light and dark mode, always under `ON_CLASS_COLOR`. */
export const CLASS_COLORS = {
  blue: '#2F6BDB',
  teal: '#0B7F86',
  green: '#2E7F45',
  gold: '#8F6A00',
  orange: '#BC5215',
  pink: '#C23C7C',
  purple: '#7550D0',
  slate: '#53647E',
} as const satisfies Record<ClassColor, string>;

export const ON_CLASS_COLOR = '#FFFFFF';
