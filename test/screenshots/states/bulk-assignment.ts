import { type AccountContent, SAMPLE_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork } from '../support/device-steps';
import { launchApp, openClass, openDashboard, openHome } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';

/** From Home. The watches of Room 4 are proposed for the six students of Life skills. */
async function proposeWatches(app: AppDriver): Promise<void> {
  await openClass(app, 'Life skills');
  await app.tapControl('Hand out watches');
  await app.getControl(/^Hand out \d/).waitFor();
}

async function openProposal(app: AppDriver, content?: AccountContent): Promise<void> {
  await openHome(app, content);
  await proposeWatches(app);
}

export const BULK_ASSIGNMENT_STATES: ScreenStates = {
  'bulk-assignment-proposal': openProposal,
  'bulk-assignment-one-left-out': async (app) => {
    await openProposal(app);
    await app.tapControl(/^Ivy/, 'checkbox');
    await app.getControl('Hand out 5 watches').waitFor();
  },
  'bulk-assignment-too-few-watches': async (app) => {
    await openProposal(app, { ...SAMPLE_ACCOUNT, watchCount: 4, assignedWatchCount: 2 });
    await app.waitForText('No watch left');
  },
  'bulk-assignment-nothing-to-hand-out': async (app) => {
    const { getFirstRowId } = await openHome(app);
    await launchApp(app, `/classes/${getFirstRowId('classes')}/assign-watches`);
    await app.waitForText('Nothing to hand out');
  },
  'bulk-assignment-end-session-prompt': async (app) => {
    await openDashboard(app);
    await app.tapControl('Start session');
    await app.tapControl(/back$/i, 'link');
    await proposeWatches(app);
    await app.tapControl('Hand out 6 watches');
    await app.waitForText('End the session in Room 4?');
  },
  'bulk-assignment-offline': async (app) => {
    await openProposal(app);
    await disconnectNetwork(app);
    await app.waitForText('Offline');
  },
};
