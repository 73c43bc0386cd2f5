import type { AppDriver } from '../support/app-driver';
import { openHome } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';

async function openNewClass(app: AppDriver): Promise<void> {
  await openHome(app);
  await app.tapControl('Add class');
  await app.getControl('Save').waitFor();
}

export const CLASS_EDITOR_STATES: ScreenStates = {
  'class-editor-new': openNewClass,
  'class-editor-edit': async (app) => {
    await openHome(app);
    await app.tapControl('Options for Reading group');
    await app.tapControl('Edit');
    await app.getControl('Delete class').waitFor();
  },
  'class-editor-empty-name': async (app) => {
    await openNewClass(app);
    await app.tapControl('Save');
    await app.page.getByRole('alert').waitFor();
  },
  'class-editor-duplicate-name': async (app) => {
    await openNewClass(app);
    await app.fillField('Name', 'Room 4');
    await app.tapControl('Save');
    await app.waitForText('already have a class');
  },
  'class-editor-discard-changes': async (app) => {
    await openNewClass(app);
    await app.fillField('Name', 'Garden club');
    await app.tapControl('Cancel');
    await app.waitForText('Discard changes?');
  },
};
