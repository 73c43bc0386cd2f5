import type { Page } from '@playwright/test';

/** A string must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Returns the class tile, roster row or student card of `name`, whose label is "name, details". */
export function getItem(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}, `));
}

export function getCardSurface(page: Page, displayName: string) {
  return getItem(page, displayName).getByTestId('card-surface');
}

/** Ignores the screens that stay mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
