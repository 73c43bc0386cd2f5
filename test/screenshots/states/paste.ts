import { buildAccount } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork } from '../support/device-steps';
import { openDashboard } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';

const CLASS_LIST = [
  'First name\tLast name',
  'Amara\tBello',
  'Caleb\tDunn',
  'Émile\tFontaine',
  'Ava\tBrooks',
  'María Guadalupe\tHernández-Castellanos',
  'Jun\tMori',
].join('\n');

async function openPasteForm(app: AppDriver): Promise<void> {
  await openDashboard(app, buildAccount({ studentCount: 0, watchCount: 0 }));
  await app.tapControl('Add student');
  await app.tapControl('Paste a list', 'tab');
  await app.waitForText('Class list');
}

async function pasteText(app: AppDriver, text: string): Promise<void> {
  await openPasteForm(app);
  await app.fillField('Class list', text);
}

export const PASTE_STATES: ScreenStates = {
  'paste-empty': openPasteForm,
  'paste-preview': async (app) => {
    await pasteText(app, CLASS_LIST);
    await app.getControl('Add 6 students').waitFor();
  },
  'paste-no-names': async (app) => {
    await pasteText(app, '10234\n10235\n10236');
    await app.waitForText('No names found');
  },
  'paste-too-large': async (app) => {
    await pasteText(app, 'Attendance and progress notes for the fall term. '.repeat(2500));
    await app.waitForText('100 KB');
  },
  'paste-over-class-limit': async (app) => {
    await pasteText(app, 'Amara Bello\nCaleb Dunn\nJun Mori\n'.repeat(35));
    await app.waitForText('105 names');
  },
  'paste-offline': async (app) => {
    await pasteText(app, CLASS_LIST);
    await disconnectNetwork(app);
    await app.waitForText('Offline');
  },
};
