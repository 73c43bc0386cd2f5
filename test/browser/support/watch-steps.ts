import type { WatchSettings } from '@classroom/dev/src/simulator/simulator-state';
import type { ActivityState } from '@classroom/domain/activity-state';
import type { Page } from '@playwright/test';

import { getButton } from './locators';
import { navigateBack } from './roster-steps';

/** Brings a calm watch into range. `shortId` is also its serial and its id in the simulator. */
export async function addWatch(page: Page, shortId: string) {
  await page.evaluate((serial) => preview.simulator.addWatch({ serial }), shortId);
}

export async function updateWatch(page: Page, shortId: string, changes: Partial<WatchSettings>) {
  await page.evaluate(({ shortId, changes }) => preview.simulator.updateWatch(shortId, changes), {
    shortId,
    changes,
  });
}

export async function sendPacket(page: Page, shortId: string, packet: ActivityState | number[]) {
  await page.evaluate(({ shortId, packet }) => preview.simulator.sendPacket(shortId, packet), {
    shortId,
    packet,
  });
}

/** Starts and ends on a roster. */
export async function pairWatch(page: Page, shortId: string, displayName: string) {
  await getButton(page, 'Pair watches').last().click();
  await getButton(page, new RegExp(`^${shortId}`)).click();
  await page.getByRole('radio', { name: displayName, exact: true }).click();
  await navigateBack(page);
}
