import type { Page } from '@playwright/test';

import { getButton, getItem, getTextField, getVisibleText } from './locators';

export async function navigateBack(page: Page) {
  await page.getByRole('link', { name: /back$/i }).or(getButton(page, /back$/i)).click();
}

/** From Home to the new class's roster. */
export async function createClass(page: Page, { name, color }: { name: string; color: string }) {
  await getButton(page, 'Add class').click();
  await getTextField(page, 'Name').fill(name);
  await page.getByRole('radio', { name: color }).click();
  await getButton(page, 'Save').click();
}

/** Starts and ends on a roster. */
export async function addStudents(page: Page, displayNames: string[]) {
  await getButton(page, 'Add student').click();
  for (const displayName of displayNames) {
    await getTextField(page, 'Initials or nickname').fill(displayName);
    await getButton(page, 'Add').click();
    await getVisibleText(page, new RegExp(`^Added .*${displayName}$`)).waitFor();
  }
  await getButton(page, 'Close').click();
}

/** Starts and ends on a roster. */
export async function renameStudent(page: Page, displayName: string, newDisplayName: string) {
  await getItem(page, displayName).click();
  await getTextField(page, 'Initials or nickname').fill(newDisplayName);
  await getButton(page, 'Save').click();
}

/** From Home. */
export async function selectClassAction(
  page: Page,
  className: string,
  actionLabel: 'Edit' | 'Roster' | 'Delete',
) {
  await getButton(page, `Options for ${className}`).click();
  await getButton(page, actionLabel).click();
}

export async function confirmDialog(page: Page, title: string, confirmLabel: string) {
  await page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name: confirmLabel })
    .click();
}
