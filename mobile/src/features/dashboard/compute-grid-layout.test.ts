import fc from 'fast-check';

import { computeGridLayout } from './compute-grid-layout';

// What each window leaves for cards after its safe areas, the header and the medical notice.
const PHONE_AREA = { width: 358, height: 540 }; // 390 × 844
const SMALL_PHONE_AREA = { width: 288, height: 330 }; // 320 × 568
const LANDSCAPE_TABLET_AREA = { width: 1148, height: 670 }; // 1180 × 820
const PORTRAIT_TABLET_AREA = { width: 788, height: 980 }; // 820 × 1180

function measureGrid(area: { width: number; height: number }, cardCount: number, fontScale = 1) {
  const layout = computeGridLayout({ ...area, cardCount, fontScale });
  const { columnCount, cardWidth, cardHeight, gap } = layout;
  return {
    ...layout,
    gridWidth: columnCount * (cardWidth + gap) - gap,
    gridHeight: Math.ceil(cardCount / columnCount) * (cardHeight + gap) - gap,
  };
}

test.each([
  [8, 'a small phone', SMALL_PHONE_AREA],
  [15, 'a phone', PHONE_AREA],
  [30, 'a landscape tablet', LANDSCAPE_TABLET_AREA],
  [30, 'a portrait tablet', PORTRAIT_TABLET_AREA],
])('fits %i cards on %s without scrolling', (cardCount, _title, area) => {
  expect(measureGrid(area, cardCount).gridHeight).toBeLessThanOrEqual(area.height);
});

test.each([
  ['a phone', PHONE_AREA],
  ['a landscape tablet', LANDSCAPE_TABLET_AREA],
  ['a portrait tablet', PORTRAIT_TABLET_AREA],
])('covers less than half of %s with two cards', (_title, area) => {
  const { cardWidth, cardHeight } = measureGrid(area, 2);

  expect((2 * cardWidth * cardHeight) / (area.width * area.height)).toBeLessThan(0.5);
});

test.each([
  [2, 'a phone', PHONE_AREA],
  [4, 'a landscape tablet', LANDSCAPE_TABLET_AREA],
])('arranges 8 cards in %i columns on %s', (columnCount, _title, area) => {
  expect(measureGrid(area, 8).columnCount).toBe(columnCount);
});

test('keeps the smallest readable card when the cards do not fit', () => {
  expect(measureGrid(PHONE_AREA, 30)).toMatchObject({ cardWidth: 112, cardHeight: 90 });
});

test('uses the largest names for 8 cards on a tablet', () => {
  expect(measureGrid(LANDSCAPE_TABLET_AREA, 8).metrics.nameFontSize).toBe(56);
});

test('doubles the smallest card at a font scale of 2', () => {
  expect(measureGrid(SMALL_PHONE_AREA, 15, 2)).toMatchObject({ columnCount: 1, cardHeight: 180 });
});

test('keeps its columns under a banner', () => {
  const layout = computeGridLayout({
    ...PHONE_AREA,
    cardCount: 8,
    fontScale: 1,
    bannerHeight: 200,
  });

  expect(layout.columnCount).toBe(2);
});

test('shortens the cards to make room for a banner', () => {
  const layout = computeGridLayout({ ...PHONE_AREA, cardCount: 8, fontScale: 1, bannerHeight: 70 });

  expect(layout.cardHeight).toBe(110);
});

test('never exceeds the available width', () => {
  const area = fc.record({
    width: fc.integer({ min: 200, max: 1400 }),
    height: fc.integer({ min: -200, max: 1400 }),
  });
  const property = fc.property(
    area,
    fc.integer({ min: 1, max: 100 }),
    fc.constantFrom(1, 1.3, 2),
    (size, cardCount, fontScale) => {
      expect(measureGrid(size, cardCount, fontScale).gridWidth).toBeLessThanOrEqual(size.width);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
