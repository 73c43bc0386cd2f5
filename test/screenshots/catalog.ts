import assert from 'node:assert/strict';

import type { ViewportSize } from '@playwright/test';

import { BULK_ASSIGNMENT_STATES } from './states/bulk-assignment';
import { CLASS_EDITOR_STATES } from './states/class-editor';
import { CREATE_ACCOUNT_STATES } from './states/create-account';
import { DASHBOARD_BANNER_STATES } from './states/dashboard-banners';
import { DASHBOARD_OPTIONS_STATES } from './states/dashboard-options';
import { DASHBOARD_STATES } from './states/dashboard';
import { ERROR_STATES } from './states/errors';
import { FORGOT_PASSWORD_STATES } from './states/forgot-password';
import { HOME_STATES } from './states/home';
import { PAIRING_STATES } from './states/pairing';
import { PASTE_STATES } from './states/paste';
import { RESET_PAGE_STATES } from './states/reset-page';
import { ROSTER_STATES } from './states/roster';
import { SETTINGS_STATES } from './states/settings';
import { SIGN_IN_STATES } from './states/sign-in';
import { SPLASH_STATES } from './states/splash';
import { STUDENT_EDITOR_STATES } from './states/student-editor';
import { SUMMARY_STATES } from './states/summary';
import { WATCH_DETAILS_STATES } from './states/watch-details';
import { WATCH_LABEL_STATES } from './states/watch-label';
import type { ReachState, ScreenStates } from './support/screen-state';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];
const DASHBOARD_VIEWPORTS = [
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  ...VIEWPORTS,
];

export interface CatalogEntry {
  name: string;
  reachState: ReachState;
  viewports: ViewportSize[];
}

function listEntries(states: ScreenStates, viewports = VIEWPORTS): CatalogEntry[] {
  return Object.entries(states).map(([name, reachState]) => ({ name, reachState, viewports }));
}

export const CATALOG = [
  ...listEntries(SPLASH_STATES),
  ...listEntries(SIGN_IN_STATES),
  ...listEntries(CREATE_ACCOUNT_STATES),
  ...listEntries(FORGOT_PASSWORD_STATES),
  ...listEntries(RESET_PAGE_STATES),
  ...listEntries(HOME_STATES),
  ...listEntries(CLASS_EDITOR_STATES),
  ...listEntries(DASHBOARD_STATES, DASHBOARD_VIEWPORTS),
  ...listEntries(DASHBOARD_BANNER_STATES, DASHBOARD_VIEWPORTS),
  ...listEntries(DASHBOARD_OPTIONS_STATES),
  ...listEntries(SUMMARY_STATES),
  ...listEntries(ROSTER_STATES),
  ...listEntries(STUDENT_EDITOR_STATES),
  ...listEntries(PASTE_STATES),
  ...listEntries(PAIRING_STATES),
  ...listEntries(BULK_ASSIGNMENT_STATES),
  ...listEntries(WATCH_DETAILS_STATES),
  ...listEntries(WATCH_LABEL_STATES),
  ...listEntries(SETTINGS_STATES),
  ...listEntries(ERROR_STATES),
];

export function getCatalogEntry(stateName: string): CatalogEntry {
  const entry = CATALOG.find(({ name }) => name === stateName);
  assert(entry, `The catalog has no state named "${stateName}"`);
  return entry;
}
