import { ACTIVITY_STATES } from '@classroom/domain/activity-state';
import { expect, type Page } from '@playwright/test';

import { type AppDriver, createAppDriver } from '../screenshots/support/app-driver';
import { COLOR_SCHEMES } from '../screenshots/support/appearance';
import { openDashboard } from '../screenshots/support/navigation-steps';
import { WATCH_IDS } from '../screenshots/support/sample-session';
import { test } from './support/fixtures';
import { updateWatch } from './support/watch-steps';

// Two cards differ if a quarter of the range from black to white separates 1% of their pixels.
// The fills of calm and low are closer than that, so this pair relies on its glyphs and labels.
const MIN_GREY_LEVEL_DIFFERENCE = 64;
const MIN_DIFFERENT_PIXEL_RATIO = 0.01;

interface CardImage {
  state: string;
  greyLevels: Uint8ClampedArray;
}

function decodeGreyLevels(page: Page, png: Buffer) {
  return page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context');
    context.filter = 'grayscale(1)';
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return data.filter((_value, index) => index % 4 === 0);
  }, Uint8Array.from(png));
}

/** Captures the card of one student in each of the four states. */
async function captureCardImages({ page, getControl }: AppDriver): Promise<CardImage[]> {
  const steps = [
    ...ACTIVITY_STATES.map((state) => ({ state, changes: { activityState: state } })),
    { state: 'last seen', changes: { isInRange: false } },
  ];
  const images: CardImage[] = [];
  for (const { state, changes } of steps) {
    await updateWatch(page, WATCH_IDS.AB, changes);
    const png = await getControl(new RegExp(`^AB, ${state}`)).screenshot({
      animations: 'disabled',
    });
    images.push({ state, greyLevels: await decodeGreyLevels(page, png) });
  }
  return images;
}

function areSimilar(first: CardImage, second: CardImage): boolean {
  const differentLevels = first.greyLevels.filter(
    (level, index) =>
      Math.abs(level - (second.greyLevels[index] ?? level)) >= MIN_GREY_LEVEL_DIFFERENCE,
  );
  return differentLevels.length / first.greyLevels.length < MIN_DIFFERENT_PIXEL_RATIO;
}

function listSimilarPairs(images: CardImage[]): string[][] {
  return images.flatMap((first, index) =>
    images
      .slice(index + 1)
      .filter((second) => areSimilar(first, second))
      .map((second) => [first.state, second.state]),
  );
}

for (const colorScheme of COLOR_SCHEMES) {
  test(`the four ${colorScheme} card states differ in greyscale`, async ({
    page,
    previewServer,
  }) => {
    const app = await createAppDriver(page, previewServer.apiServer);
    await page.emulateMedia({ colorScheme });
    await openDashboard(app);

    const images = await captureCardImages(app);

    expect(listSimilarPairs(images)).toEqual([]);
  });
}
