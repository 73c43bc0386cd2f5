import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getItem } from './support/locators';
import { SHORT_ID } from './support/room-setup';
import { openSeededAccount } from './support/seeded-account-steps';
import { updateWatch } from './support/watch-steps';

const SECOND_SHORT_ID = 'B71C08';

for (const { studentCount, width, height } of [
  { studentCount: 15, width: 390, height: 844 },
  { studentCount: 30, width: 1180, height: 820 },
]) {
  test(`${studentCount} students fit at ${width} × ${height} without scrolling`, async ({
    page,
    previewServer,
  }) => {
    await page.setViewportSize({ width, height });
    await openSeededAccount(page, previewServer, { classSizes: [studentCount], watchCount: 8 });
    await updateWatch(page, SHORT_ID, { activityState: 'high' });

    await getItem(page, 'Room 1').click();
    await getButton(page, 'Start session').click();
    await getButton(page, '1 High').waitFor();

    const grid = page.getByTestId('student-grid');
    await expect(getItem(page, `S${studentCount}`)).toBeInViewport({ ratio: 1 });
    expect(await grid.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
  });
}

test('the High count scrolls to the first high card', async ({ page, previewServer }) => {
  const rosterSize = { classSizes: [60], watchCount: 2, assignedStudentIndexes: [30, 59] };
  await openSeededAccount(page, previewServer, rosterSize);
  await updateWatch(page, SHORT_ID, { activityState: 'high' });
  await updateWatch(page, SECOND_SHORT_ID, { activityState: 'high' });
  await getItem(page, 'Room 1').click();
  await getButton(page, '2 High').waitFor();
  await expect(getItem(page, 'S31')).not.toBeInViewport();

  await getButton(page, '2 High').click();

  await expect(getItem(page, 'S31')).toBeInViewport({ ratio: 1 });
});
