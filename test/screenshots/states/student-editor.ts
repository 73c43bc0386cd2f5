import { buildAccount } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { openRoster, tapItem } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';

const NAME_LABEL = 'Initials or nickname';
const SPARE_WATCHES_ACCOUNT = buildAccount({
  studentCount: 5,
  watchCount: 5,
  assignedWatchCount: 3,
});

async function openNewStudent(app: AppDriver, content = SPARE_WATCHES_ACCOUNT): Promise<void> {
  await openRoster(app, content);
  await app.tapControl('Add student');
  await app.waitForText(NAME_LABEL);
}

async function openStudent(app: AppDriver, displayName: string): Promise<void> {
  await openRoster(app, SPARE_WATCHES_ACCOUNT);
  await tapItem(app, displayName);
  await app.getControl('Delete student').waitFor();
}

export const STUDENT_EDITOR_STATES: ScreenStates = {
  'student-editor-new': openNewStudent,
  'student-editor-added': async (app) => {
    await openNewStudent(app);
    await app.fillField(NAME_LABEL, 'RS');
    await app.tapControl('Add');
    await app.waitForText('Added RS');
  },
  'student-editor-edit': (app) => openStudent(app, 'Ari'),
  'student-editor-no-paired-watches': (app) =>
    openNewStudent(app, buildAccount({ studentCount: 2, watchCount: 0 })),
  'student-editor-free-and-taken-watches': (app) => openStudent(app, 'Kit'),
  'student-editor-move-watch': async (app) => {
    await openStudent(app, 'Kit');
    await app.tapControl(/^Watch 1/, 'radio');
    await app.waitForText('Move watch from AB?');
  },
  'student-editor-repeated-name': async (app) => {
    await openNewStudent(app);
    await app.fillField(NAME_LABEL, 'AB');
    await app.waitForText('Another student');
  },
};
