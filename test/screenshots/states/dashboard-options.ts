import type { AppDriver } from '../support/app-driver';
import { openDashboard } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';

async function openOptions(app: AppDriver): Promise<void> {
  await openDashboard(app);
  await app.tapControl('Dashboard options');
  await app.getControl('Chime', 'radio').waitFor();
}

export const DASHBOARD_OPTIONS_STATES: ScreenStates = {
  'options-default': openOptions,
  'options-chime-and-discreet-view': async (app) => {
    await openOptions(app);
    await app.tapControl('Chime', 'radio');
    await app.tapControl('Discreet view', 'switch');
  },
};
