import type { DataStore } from '@classroom/mobile/src/sync/data-store';
import { expect } from '@playwright/test';

import { API_PATH } from './support/export-preview';
import { test } from './support/fixtures';
import { getItem, getVisibleText } from './support/locators';
import { renameStudent, selectClassAction } from './support/roster-steps';
import { openSeededAccount } from './support/seeded-account-steps';

const API_URL_PATTERN = `${API_PATH}/**`;

async function listServerNames(dataStore: DataStore) {
  const { snapshot } = await dataStore.listRows();
  return snapshot.students.map(({ displayName }) => displayName);
}

test('an offline edit survives a restart', async ({ page, previewServer }) => {
  const { dataStore } = await openSeededAccount(page, previewServer, { classSizes: [1] });
  await selectClassAction(page, 'Room 1', 'Roster');
  await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await renameStudent(page, 'S1', 'Ari');
  await getItem(page, 'Ari').waitFor();

  await page.goto('/');
  await selectClassAction(page, 'Room 1', 'Roster');

  await expect(getItem(page, 'Ari')).toBeVisible();
  expect(await listServerNames(dataStore)).toEqual(['S1']);
});

test('an edit that a captive portal answered reaches the server later', async ({
  page,
  previewServer,
}) => {
  const { dataStore } = await openSeededAccount(page, previewServer, { classSizes: [1] });
  await selectClassAction(page, 'Room 1', 'Roster');
  await page.route(API_URL_PATTERN, (route) =>
    route.fulfill({ status: 200, contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await renameStudent(page, 'S1', 'Ari');
  await getVisibleText(page, 'Offline – changes will sync.').waitFor();

  await page.unroute(API_URL_PATTERN);

  await expect.poll(() => listServerNames(dataStore)).toEqual(['Ari']);
});
