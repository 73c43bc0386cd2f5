import { PAIRED_SHORT_IDS } from '@classroom/dev/src/sample/sample-data';
import type { Page } from '@playwright/test';

import { type RosterSize, seedAccount } from '../../support/seed-account';
import { getButton } from './locators';
import type { PreviewServer } from './preview-server';

/** Opens Home of a new account with a roster of `rosterSize`. The sample watches stay calm. */
export async function openSeededAccount(
  page: Page,
  previewServer: PreviewServer,
  rosterSize: RosterSize,
) {
  const seededAccount = await seedAccount(previewServer.apiServer.url, rosterSize);
  await page.goto(previewServer.url);
  await page.evaluate(
    ({ email, watchIds }) => {
      preview.hidePanel();
      for (const watchId of watchIds) {
        preview.simulator.updateWatch(watchId, { activityState: 'calm', isAutomatic: false });
      }
      return preview.signInToSampleAccount(email);
    },
    { email: seededAccount.credentials.email, watchIds: PAIRED_SHORT_IDS },
  );
  await getButton(page, 'Add class').waitFor();
  return seededAccount;
}
