import type { Page, ViewportSize } from '@playwright/test';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

const FRAME_DURATION_MS = 16;
// The dashboard measures the window, then the grid, then the banners.
const LAYOUT_PASS_COUNT = 3;

/** Waits for a real frame, then runs the timers that it started, such as those of `onLayout`. */
async function renderFrame(page: Page): Promise<void> {
  // The paused clock also pauses requestAnimationFrame. A new observer reports in the next frame.
  await page.evaluate(
    () =>
      new Promise<void>((resolve) => new ResizeObserver(() => resolve()).observe(document.body)),
  );
  await page.clock.runFor(FRAME_DURATION_MS);
}

export async function setViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex += 1) await renderFrame(page);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await renderFrame(page);
  await page.evaluate(() => {
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
  });
}
