import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getItem } from './support/locators';
import { pasteStudents } from './support/paste-steps';
import { recordRequests, recordStorageWrites } from './support/recorders';
import { SHORT_ID } from './support/room-setup';
import { navigateBack, renameStudent, selectClassAction } from './support/roster-steps';
import { openSeededAccount } from './support/seeded-account-steps';
import { updateWatch } from './support/watch-steps';

const ACTIVITY_PATTERN = /\b(calm|low|high)\b|fidget/i;
const SYNC_POLL_INTERVAL_MS = 60_000;

function listDistinct(values: string[]) {
  return [...new Set(values)].sort();
}

/** Returns the distinct property names, at any depth, of the JSON in `texts`. */
function listFieldNames(texts: (string | null)[]) {
  return listDistinct(texts.join().match(/[^"]+(?=":)/g) ?? []);
}

/** From Home. Covers each cause of a request or a write: an edit, a poll and a foreground change. */
async function runClassSession(page: Page) {
  await updateWatch(page, SHORT_ID, { activityState: 'high' });
  await getItem(page, 'Room 1').click();
  await getButton(page, 'Start session').click();
  await getButton(page, /^S1, high fidgeting/).waitFor();

  await getButton(page, 'Roster').click();
  await Promise.all([page.waitForResponse('**/v1/students'), renameStudent(page, 'S1', 'Ari')]);
  await navigateBack(page);
  await updateWatch(page, SHORT_ID, { activityState: 'low' });
  await page.clock.runFor(SYNC_POLL_INTERVAL_MS);
  await page.evaluate(() => preview.deviceStatus.setState({ isForeground: false }));
  await page.evaluate(() => preview.deviceStatus.setState({ isForeground: true }));

  await getButton(page, 'End session').click();
  await getButton(page, /^Ari, [1-9]/).waitFor();
  await getButton(page, 'Done').click();
}

test.describe('during a class session', () => {
  test.beforeEach(async ({ page, previewServer }) => {
    await page.clock.install();
    await openSeededAccount(page, previewServer, { classSizes: [1], watchCount: 1 });
  });

  test('no request holds a reading or a total', async ({ page }) => {
    const getRequests = recordRequests(page);

    await runClassSession(page);

    const requests = getRequests();
    expect(JSON.stringify(requests)).not.toMatch(ACTIVITY_PATTERN);
    expect(listDistinct(requests.map(({ endpoint }) => endpoint))).toEqual([
      'GET /v1/snapshot',
      'PATCH /v1/students',
    ]);
    expect(listFieldNames(requests.map(({ body }) => body))).toEqual([
      'displayName',
      'id',
      'mutationId',
      'rows',
      'updatedAt',
    ]);
  });

  test('no storage write holds a reading or a total', async ({ page }) => {
    const getStorageWrites = await recordStorageWrites(page);

    await runClassSession(page);

    const writes = await getStorageWrites();
    expect(JSON.stringify(writes)).not.toMatch(ACTIVITY_PATTERN);
    expect(listDistinct(writes.map(({ key }) => key))).toEqual([
      expect.stringMatching(/^device-ids\./),
      expect.stringMatching(/^roster\./),
    ]);
    expect(listFieldNames(writes.map(({ value }) => value))).toEqual([
      'classId',
      'classes',
      'clockOffsetMs',
      'color',
      'createdAt',
      'deviceId',
      'displayName',
      'entryCount',
      'formatVersion',
      'hardwareId',
      'id',
      'label',
      'lastTimestampMs',
      'mutation',
      'mutationId',
      'name',
      'operation',
      'rowNames',
      'rows',
      'shortId',
      'sortIndex',
      'students',
      'table',
      'updatedAt',
      'watchId',
      'watches',
    ]);
  });
});

test('only the initials of pasted names leave memory', async ({ page, previewServer }) => {
  await openSeededAccount(page, previewServer, { classSizes: [1] });
  await selectClassAction(page, 'Room 1', 'Roster');
  const getRequests = recordRequests(page);
  const getStorageWrites = await recordStorageWrites(page);

  await Promise.all([
    page.waitForResponse('**/v1/students'),
    pasteStudents(page, ['Marisol Quintero', 'Xavier Yamamoto']),
  ]);

  const recordedText = JSON.stringify([getRequests(), await getStorageWrites()]);
  expect(recordedText).toMatch(/\bMQ\b.*\bXY\b/);
  expect(recordedText).not.toMatch(/Marisol|Quintero|Xavier|Yamamoto/i);
});
