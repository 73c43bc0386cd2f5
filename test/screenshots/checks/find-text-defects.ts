import type { Page } from '@playwright/test';

import { type Container, type ContentItem, measurePage, type Rectangle } from './measure-page';

const TOLERANCE_PX = 1;
const EDGES_BY_AXIS = { x: ['left', 'right'], y: ['top', 'bottom'] } as const;

function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle {
  return {
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

function hasArea({ left, right, top, bottom }: Rectangle): boolean {
  return right - left > TOLERANCE_PX && bottom - top > TOLERANCE_PX;
}

/** Returns the containers that `item` exceeds on `axis`, up to the first that scrolls on it. */
function listExceededContainers(item: ContentItem, axis: 'x' | 'y'): Container[] {
  const [start, end] = EDGES_BY_AXIS[axis];
  const scrollIndex = item.containers.findIndex(({ overflow }) => overflow[axis] === 'auto');
  return item.containers
    .slice(0, scrollIndex === -1 ? undefined : scrollIndex)
    .filter(({ rectangle }) =>
      item.rectangles.some(
        (word) =>
          Math.max(rectangle[start] - word[start], word[end] - rectangle[end]) > TOLERANCE_PX,
      ),
    );
}

function findBoundsDefects(item: ContentItem): string[] {
  return (['x', 'y'] as const).flatMap((axis) => {
    const containers = listExceededContainers(item, axis);
    if (containers.some(({ overflow }) => overflow[axis] !== 'visible')) {
      return [`clipped text "${item.text}"`];
    }
    return containers.length > 0 ? [`overflowing text "${item.text}"`] : [];
  });
}

/** Returns `item` without the parts that are clipped or scrolled out of view. */
function cropItem(item: ContentItem): ContentItem {
  const clipRectangles = item.containers
    .filter(({ overflow }) => overflow.y !== 'visible')
    .map(({ rectangle }) => rectangle);
  const rectangles = item.rectangles
    .map((rectangle) => clipRectangles.reduce(intersectRectangles, rectangle))
    .filter(hasArea);
  return { ...item, rectangles };
}

function areOverlapping(first: ContentItem, second: ContentItem): boolean {
  if (first === second || first.isInOverlay !== second.isInOverlay) return false;
  return first.rectangles.some((rectangle) =>
    second.rectangles.some((other) => hasArea(intersectRectangles(rectangle, other))),
  );
}

function findOverlaps(items: ContentItem[]): string[] {
  return items
    .filter(({ text }) => text)
    .flatMap((item) =>
      items
        .filter((other) => areOverlapping(item, other))
        .map(({ text }) => `text "${item.text}" overlaps ${text ? `"${text}"` : 'an icon'}`),
    );
}

/** Returns one line for each text that is clipped, overflows, overlaps or wraps inside a word. */
export async function findTextDefects(page: Page): Promise<string[]> {
  const items = await measurePage(page);
  const textItems = items.filter(({ text }) => text);
  const findings = [
    ...textItems.flatMap(findBoundsDefects),
    ...textItems.flatMap(({ splitWords }) => splitWords.map((word) => `split word "${word}"`)),
    ...findOverlaps(items.map(cropItem)),
  ];
  return [...new Set(findings)];
}
