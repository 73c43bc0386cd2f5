import type { AppDriver } from '../support/app-driver';
import type { ScreenStates } from '../support/screen-state';
import { openWatchDetails } from './watch-details';

async function openLabelEditor(app: AppDriver): Promise<void> {
  await openWatchDetails(app);
  await app.tapControl('Edit label');
  await app.getControl('Save').waitFor();
}

export const WATCH_LABEL_STATES: ScreenStates = {
  'watch-label-default': openLabelEditor,
  'watch-label-repeated': async (app) => {
    await openLabelEditor(app);
    await app.fillField('Label', 'Watch 2');
    await app.waitForText('Another watch');
  },
  'watch-label-too-long': async (app) => {
    await openLabelEditor(app);
    await app.fillField('Label', 'The one with the green strap');
    await app.tapControl('Save');
    await app.page.getByRole('alert').waitFor();
  },
};
