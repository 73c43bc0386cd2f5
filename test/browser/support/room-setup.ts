import type { Page } from '@playwright/test';

import { openApp, signUp } from './account-steps';
import { addStudents, createClass } from './roster-steps';
import { addWatch, pairWatch } from './watch-steps';

export const SHORT_ID = '4F2A91';

/** Creates an account with AB and CD in Room 4, and ends on its roster. Returns the email. */
export async function setUpRoom(page: Page) {
  await openApp(page);
  const email = await signUp(page);
  await createClass(page, { name: 'Room 4', color: 'blue' });
  await addStudents(page, ['AB', 'CD']);
  return email;
}

/** Like `setUpRoom`, with the watch `SHORT_ID` assigned to AB. */
export async function setUpRoomWithWatch(page: Page) {
  await setUpRoom(page);
  await addWatch(page, SHORT_ID);
  await pairWatch(page, SHORT_ID, 'AB');
}
