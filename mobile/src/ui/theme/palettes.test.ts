import { CLASS_COLORS, type ColorName, ON_CLASS_COLOR, PALETTES } from './palettes';
import { PRIVACY_STATE_COLORS, STATE_COLORS } from './state-colors';

type ColorPair = [foreground: ColorName, background: ColorName];

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const ALL_STATE_COLORS = new Set([
  ...Object.values(STATE_COLORS),
  ...Object.values(PRIVACY_STATE_COLORS),
]);

const TEXT_PAIRS: ColorPair[] = [
  ...createPairs(
    ['text', 'muted', 'accent', 'danger'],
    ['background', 'surface', 'accentTint', 'separator', 'noData'],
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ...Array.from(ALL_STATE_COLORS, ({ text, fill }): ColorPair => [text, fill]),
];

const GRAPHIC_PAIRS = createPairs(['border', 'connected'], ['background', 'surface']);

/** Returns the WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio matches a known WCAG value', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('has 4.5:1 for %s text on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('has 3:1 for %s shapes on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(CLASS_COLORS))(
  'the class color %s has 4.5:1 with its text',
  (_name, color) => {
    expect(getContrastRatio(ON_CLASS_COLOR, color)).toBeGreaterThanOrEqual(4.5);
  },
);
