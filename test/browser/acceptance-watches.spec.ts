import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getCardSurface, getItem, getVisibleText } from './support/locators';
import { setUpRoom, setUpRoomWithWatch, SHORT_ID } from './support/room-setup';
import { navigateBack } from './support/roster-steps';
import { addWatch, pairWatch, sendPacket, updateWatch } from './support/watch-steps';

const GREEN = 'rgb(23, 128, 95)';
const RED = 'rgb(197, 53, 43)';
const GREY = 'rgb(238, 236, 231)';

/** Ends on the dashboard with AB calm. After it, only the test advances time or sends a packet. */
async function setUpPausedDashboard(page: Page) {
  await page.clock.install();
  await setUpRoomWithWatch(page);
  await navigateBack(page);
  await getItem(page, 'Room 4').click();
  await getButton(page, /^AB, calm/).waitFor();
  // `pauseAt` rejects a time that has passed, so the margin covers a slow machine.
  await page.clock.pauseAt(Date.now() + 10_000);
  await updateWatch(page, SHORT_ID, { isSilent: true });
}

async function sendLowPackets(page: Page, { packetCount, intervalMs }) {
  for (let index = 0; index < packetCount; index += 1) {
    await sendPacket(page, SHORT_ID, 'low');
    await page.clock.runFor(intervalMs);
  }
}

test('check 3: Pairing explains a denied permission instead of scanning', async ({ page }) => {
  await setUpRoom(page);
  await page.evaluate(() => preview.simulator.updateDevice({ permission: 'denied' }));

  await getButton(page, 'Pair watches').last().click();

  await expect(getVisibleText(page, 'The app uses Bluetooth to')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(await page.evaluate(() => preview.simulator.getStatistics().scanStartCount)).toBe(0);
});

test('check 4: the roster shows a paired watch as connected', async ({ page }) => {
  await setUpRoom(page);
  await addWatch(page, SHORT_ID);

  await pairWatch(page, SHORT_ID, 'AB');

  const connectionDot = getItem(page, 'AB').getByLabel('Connected', { exact: true });
  await expect(getItem(page, 'AB')).toContainText(SHORT_ID);
  await expect(connectionDot).toHaveCSS('background-color', GREEN);
});

test('check 5: the state byte 2 turns a card red within 5 s', async ({ page }) => {
  await setUpPausedDashboard(page);

  await sendPacket(page, SHORT_ID, [2, 200, 0, 0]);
  await page.clock.runFor(5000);

  await expect(getItem(page, 'AB')).toContainText('High fidgeting');
  await expect(getCardSurface(page, 'AB')).toHaveCSS('background-color', RED);
});

test('check 6: 20 s of low fidgeting add up to 00:20', async ({ page }) => {
  await setUpPausedDashboard(page);
  await getButton(page, 'Start session').click();

  await sendLowPackets(page, { packetCount: 10, intervalMs: 2000 });
  await sendPacket(page, SHORT_ID, 'calm');

  await expect(getButton(page, /^AB, calm/)).toContainText('00:20');
});

test('check 7: a watch is lost after 35 s without packets', async ({ page }) => {
  await setUpPausedDashboard(page);

  await page.clock.runFor(35_000);

  await expect(getItem(page, 'AB')).toContainText('Last seen');
  await expect(getCardSurface(page, 'AB')).toHaveCSS('background-color', GREY);
  await getItem(page, 'AB').click();
  await expect(getVisibleText(page, /lost/i)).toBeVisible();
});
