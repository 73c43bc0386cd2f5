import { CARD_METRICS, type CardMetrics, COMPACT_CARD_METRICS } from './card-metrics';

const MAX_CARD_WIDTH = 280;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.2;
const PREFERRED_WIDTH_TO_HEIGHT_RATIO = 1.2;
const MIN_WIDE_GRID_WIDTH = 700;

interface GridConstraints {
  width: number;
  height: number;
  cardCount: number;
  fontScale: number;
}

interface CardSize {
  columnCount: number;
  cardWidth: number;
  cardHeight: number;
}

export interface GridLayout extends CardSize {
  gap: number;
  fontScale: number;
  metrics: CardMetrics;
}

function fitCards(constraints: GridConstraints, columnCount: number, gap: number): CardSize {
  const { width, height, cardCount, fontScale } = constraints;
  const rowCount = Math.ceil(cardCount / columnCount);
  const cardWidth = Math.min((width + gap) / columnCount - gap, MAX_CARD_WIDTH * fontScale);
  const cardHeight = Math.min(
    (height + gap) / rowCount - gap,
    cardWidth * MAX_HEIGHT_TO_WIDTH_RATIO,
  );
  return { columnCount, cardWidth: Math.floor(cardWidth), cardHeight: Math.floor(cardHeight) };
}

function getContentHeight({ cardWidth, cardHeight }: CardSize): number {
  return Math.min(cardHeight, cardWidth / PREFERRED_WIDTH_TO_HEIGHT_RATIO);
}

function selectCardSize(constraints: GridConstraints, gap: number): CardSize {
  const { width, fontScale } = constraints;
  const minCardWidth = COMPACT_CARD_METRICS.minWidth * fontScale;
  const minCardHeight = Math.ceil(COMPACT_CARD_METRICS.minHeight * fontScale);
  const maxColumnCount = Math.max(1, Math.floor((width + gap) / (minCardWidth + gap)));

  // Starting at two columns keeps a class of one or two from filling a phone's whole width.
  let bestSize = fitCards(constraints, Math.min(2, maxColumnCount), gap);
  for (let columnCount = 3; columnCount <= maxColumnCount; columnCount += 1) {
    const size = fitCards(constraints, columnCount, gap);
    if (getContentHeight(size) > getContentHeight(bestSize)) bestSize = size;
  }
  if (bestSize.cardHeight >= minCardHeight) return bestSize;
  return { ...fitCards(constraints, maxColumnCount, gap), cardHeight: minCardHeight };
}

/**
 * Returns the largest cards that fit `width` × `height` without scrolling. If the smallest readable
 * cards do not fit, returns those, and the grid scrolls.
 */
export function computeGridLayout(constraints: GridConstraints): GridLayout {
  const { width, fontScale } = constraints;
  const gap = width >= MIN_WIDE_GRID_WIDTH ? 14 : 10;
  const size = selectCardSize(constraints, gap);
  const metrics = CARD_METRICS.find(
    ({ minWidth, minHeight }) =>
      size.cardWidth >= minWidth * fontScale && size.cardHeight >= minHeight * fontScale,
  );
  return { ...size, gap, fontScale, metrics: metrics ?? COMPACT_CARD_METRICS };
}
