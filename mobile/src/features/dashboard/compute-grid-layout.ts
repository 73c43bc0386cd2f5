import { CARD_METRICS, type CardMetrics, SMALLEST_CARD_METRICS } from './card-metrics';

const MAX_CARD_WIDTH = 390;
const MAX_CARD_HEIGHT = 350;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.3;
const PREFERRED_WIDTH_TO_HEIGHT_RATIO = 1.15;
const MIN_WIDE_GRID_WIDTH = 700;

interface GridConstraints {
  width: number;
  height: number;
  cardCount: number;
  fontScale: number;
  /** The part of `height` that banners take. It never changes the number of columns. */
  bannerHeight?: number;
}

export interface GridLayout {
  columnCount: number;
  cardWidth: number;
  cardHeight: number;
  gap: number;
  fontScale: number;
  metrics: CardMetrics;
  isScrolling: boolean;
}

function fitCards(constraints: GridConstraints, columnCount: number): GridLayout {
  const { width, height, cardCount, fontScale } = constraints;
  const gap = width >= MIN_WIDE_GRID_WIDTH ? 14 : 10;
  const rowCount = Math.ceil(cardCount / columnCount);
  const rowHeight = (height + gap) / rowCount - gap;
  const cardWidth = Math.floor(
    Math.min((width + gap) / columnCount - gap, MAX_CARD_WIDTH * fontScale),
  );
  const maxHeight = Math.min(
    rowHeight,
    cardWidth * MAX_HEIGHT_TO_WIDTH_RATIO,
    MAX_CARD_HEIGHT * fontScale,
  );

  const candidates = CARD_METRICS.filter(({ minWidth }) => cardWidth >= minWidth * fontScale);
  const fittingMetrics = candidates.find(({ minHeight }) => maxHeight >= minHeight * fontScale);
  const metrics = fittingMetrics ?? SMALLEST_CARD_METRICS;
  const cardHeight = Math.floor(Math.max(maxHeight, metrics.minHeight * fontScale));
  return {
    columnCount,
    cardWidth,
    cardHeight,
    gap,
    fontScale,
    metrics,
    isScrolling: !fittingMetrics,
  };
}

function getUsableHeight({ cardWidth, cardHeight }: GridLayout): number {
  return Math.min(cardHeight, cardWidth / PREFERRED_WIDTH_TO_HEIGHT_RATIO);
}

function selectColumnCount(constraints: GridConstraints): number {
  const minCardWidth = SMALLEST_CARD_METRICS.minWidth * constraints.fontScale;
  // Starting at two columns keeps a class of one or two from filling a phone's whole width.
  const layouts = Array.from({ length: Math.floor(constraints.width / minCardWidth) }, (_, index) =>
    fitCards(constraints, index + 2),
  ).filter(({ cardWidth }) => cardWidth >= minCardWidth);

  const [largestLayout] = layouts
    .filter(({ isScrolling }) => !isScrolling)
    .sort((first, second) => getUsableHeight(second) - getUsableHeight(first));
  return (largestLayout ?? layouts.at(-1))?.columnCount ?? 1;
}

/**
 * Returns the largest cards that fit `width` × `height` without scrolling. If the smallest readable
 * cards do not fit, returns those, and the grid scrolls.
 */
export function computeGridLayout(constraints: GridConstraints): GridLayout {
  const { height, bannerHeight = 0 } = constraints;
  return fitCards(
    { ...constraints, height: height - bannerHeight },
    selectColumnCount(constraints),
  );
}
