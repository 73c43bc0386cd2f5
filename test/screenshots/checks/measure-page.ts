import type { Page } from '@playwright/test';

export type Rectangle = Record<'left' | 'right' | 'top' | 'bottom', number>;

export interface Container {
  rectangle: Rectangle;
  overflow: Record<'x' | 'y', string>;
}

/** A text node or an icon. */
export interface ContentItem {
  /** Null for an icon. */
  text: string | null;
  /** One for each word, or for each part of a word that spans lines. */
  rectangles: Rectangle[];
  splitWords: string[];
  /** The ancestors, innermost first. */
  containers: Container[];
  /** True inside a dialog or a toast, the only elements with a shadow. */
  isInOverlay: boolean;
}

/** Runs in the page, so it can refer to nothing outside its body. */
function measureContentItems(): ContentItem[] {
  const nodes = [...document.body.querySelectorAll(':not(textarea, svg *)')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text || node instanceof SVGSVGElement);

  return nodes.map((node) => {
    const item: ContentItem = {
      text: node instanceof Text ? node.data.trim() : null,
      rectangles: node instanceof Text ? [] : [node.getBoundingClientRect().toJSON()],
      splitWords: [],
      containers: [],
      isInOverlay: false,
    };

    for (const { 0: word, index } of (node.nodeValue ?? '').matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()];
      if (new Set(parts.map(({ top }) => top)).size > 1) item.splitWords.push(word);
      for (const { left, right, top, bottom, height } of parts) {
        // A font's box is taller than its glyphs.
        item.rectangles.push({ left, right, top: top + height / 8, bottom: bottom - height / 8 });
      }
    }

    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.display === 'contents' || style.display === 'inline') continue;
      item.isInOverlay ||= style.boxShadow !== 'none';
      item.containers.push({
        rectangle: element.getBoundingClientRect().toJSON(),
        overflow: { x: style.overflowX, y: style.overflowY },
      });
      if (style.position === 'fixed') break;
    }
    return item;
  });
}

export function measurePage(page: Page): Promise<ContentItem[]> {
  return page.evaluate(measureContentItems);
}
