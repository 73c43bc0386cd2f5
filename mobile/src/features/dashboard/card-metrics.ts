/** The dimensions of a student card's content, in points at a font scale of 1. */
export interface CardMetrics {
  minWidth: number;
  minHeight: number;
  padding: number;
  radius: number;
  nameFontSize: number;
  labelFontSize: number;
  timeFontSize: number;
  glyphWidth: number;
  iconWidth: number;
  /** Whether the glyph is above the label rather than beside it. */
  isStacked: boolean;
}

/** Tall enough for a label of two lines, which its width needs. */
export const SMALLEST_CARD_METRICS: CardMetrics = {
  minWidth: 104,
  minHeight: 90,
  padding: 8,
  radius: 16,
  nameFontSize: 22,
  labelFontSize: 12,
  timeFontSize: 14,
  glyphWidth: 14,
  iconWidth: 15,
  isStacked: false,
};

const REGULAR_CARD_METRICS: CardMetrics = {
  minWidth: 144,
  minHeight: 108,
  padding: 12,
  radius: 20,
  nameFontSize: 28,
  labelFontSize: 14,
  timeFontSize: 17,
  glyphWidth: 22,
  iconWidth: 20,
  isStacked: false,
};

/** From the largest to the smallest. */
export const CARD_METRICS: CardMetrics[] = [
  {
    minWidth: 230,
    minHeight: 230,
    padding: 22,
    radius: 28,
    nameFontSize: 56,
    labelFontSize: 22,
    timeFontSize: 28,
    glyphWidth: 56,
    iconWidth: 26,
    isStacked: true,
  },
  {
    minWidth: 165,
    minHeight: 175,
    padding: 16,
    radius: 24,
    nameFontSize: 36,
    labelFontSize: 17,
    timeFontSize: 22,
    glyphWidth: 40,
    iconWidth: 22,
    isStacked: true,
  },
  REGULAR_CARD_METRICS,
  { ...REGULAR_CARD_METRICS, minHeight: 90, padding: 10, nameFontSize: 22 },
  { ...SMALLEST_CARD_METRICS, minWidth: 134, minHeight: 74 },
  SMALLEST_CARD_METRICS,
];
