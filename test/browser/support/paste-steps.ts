import type { Page } from '@playwright/test';

import { getButton, getTextField } from './locators';

/** From a roster to the focused paste field. */
export async function openPasteField(page: Page) {
  await getButton(page, 'Add student').click();
  await page.getByRole('tab', { name: 'Paste a list' }).click();
  await getTextField(page, 'Class list').click();
}

/** Starts and ends on a roster. */
export async function pasteStudents(page: Page, fullNames: string[]) {
  await openPasteField(page);
  await page.keyboard.insertText(fullNames.join('\n'));
  await getButton(page, `Add ${fullNames.length} students`).click();
}
