import { expect } from '@playwright/test';

import { getCatalogEntry } from '../screenshots/catalog';
import { findAxeViolations } from '../screenshots/checks/find-axe-violations';
import { createAppDriver } from '../screenshots/support/app-driver';
import { test } from './support/fixtures';

// One state of each screen. `npm run screenshots` checks all the others.
const STATE_NAMES = [
  'sign-in-invalid-field',
  'create-account-empty',
  'forgot-password-empty',
  'reset-page-invalid-password',
  'home-9-classes',
  'class-editor-duplicate-name',
  'roster-connection-states',
  'student-editor-edit',
  'paste-preview',
  'pairing-results',
  'dashboard-every-card-state',
  'options-default',
  'summary-short-session',
  'bulk-assignment-one-left-out',
  'watch-details-connected',
  'settings-default',
];

for (const stateName of STATE_NAMES) {
  test(`${stateName} has no axe violation`, async ({ page, previewServer }) => {
    const app = await createAppDriver(page, previewServer.apiServer);

    await getCatalogEntry(stateName).reachState(app);

    expect(await findAxeViolations(page)).toEqual([]);
  });
}
