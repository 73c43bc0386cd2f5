import assert from 'node:assert/strict';

import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 12;

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  assert(box, `${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y } = await getCenter(row);
  await mouse.down();
  await mouse.move(x - 140, y, { steps: MOVE_STEP_COUNT });
  await mouse.up();
}

/** Presses `handle` until its row is lifted, then moves it onto `target` without releasing it. */
export async function dragRow(handle: Locator, target: Locator) {
  const page = handle.page();
  const row = await handle.locator('..').elementHandle();
  assert(row, `${handle} has no parent`);
  const restingColor = await row.evaluate((element) => getComputedStyle(element).backgroundColor);
  const { x, y } = await getCenter(target);
  await handle.hover();
  await page.mouse.down();
  await page.waitForFunction(
    ({ row, restingColor }) => getComputedStyle(row).backgroundColor !== restingColor,
    { row, restingColor },
  );
  await page.mouse.move(x, y, { steps: MOVE_STEP_COUNT });
}
