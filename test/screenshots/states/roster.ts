import assert from 'node:assert/strict';

import { getItem } from '../../browser/support/locators';
import { updateWatch } from '../../browser/support/watch-steps';
import {
  type AccountContent,
  buildAccount,
  LONG_NAMES_ACCOUNT,
  SAMPLE_ACCOUNT,
} from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork, updateBluetooth } from '../support/device-steps';
import { openRoster } from '../support/navigation-steps';
import { WATCH_IDS } from '../support/sample-session';
import type { ScreenStates } from '../support/screen-state';

const LONG_PRESS_DURATION_MS = 700;
const ANIMATION_DURATION_MS = 1000;

async function openRosterWithoutHint(app: AppDriver, content?: AccountContent): Promise<void> {
  await openRoster(app, content);
  await app.tapControl('Dismiss');
  await app.advanceClock(ANIMATION_DURATION_MS);
}

async function measureRow(app: AppDriver, displayName: string) {
  const box = await getItem(app.page, displayName).boundingBox();
  assert(box, `The row of ${displayName} is not visible`);
  return box;
}

/** Presses the row of Ari for `holdMs`, then moves the pointer by the offsets without releasing. */
async function dragRow(app: AppDriver, { holdMs = 0, offsetX = 0, offsetY = 0 }): Promise<void> {
  const { mouse } = app.page;
  const box = await measureRow(app, 'Ari');
  const [x, y] = [box.x + box.width * 0.75, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await app.advanceClock(holdMs);
  await mouse.move(x + offsetX, y + offsetY, { steps: 10 });
}

export const ROSTER_STATES: ScreenStates = {
  'roster-empty': (app) => openRoster(app, buildAccount({ studentCount: 0, watchCount: 0 })),
  'roster-hint': (app) => openRoster(app, buildAccount({ studentCount: 5, watchCount: 0 })),
  'roster-30-students': (app) =>
    openRosterWithoutHint(app, buildAccount({ studentCount: 30, watchCount: 8 })),
  'roster-long-names': (app) => openRosterWithoutHint(app, LONG_NAMES_ACCOUNT),
  'roster-dragging': async (app) => {
    // The list does not scroll during a drag, so the rows below a short screen count as clipped.
    app.ignoreFinding(/^320x568: clipped/);
    await openRosterWithoutHint(app);
    await dragRow(app, { holdMs: LONG_PRESS_DURATION_MS, offsetY: 70 });
    await app.advanceClock(ANIMATION_DURATION_MS);
    const [draggedRow, nextRow] = [await measureRow(app, 'Ari'), await measureRow(app, 'JM')];
    assert(draggedRow.y > nextRow.y, 'The row of Ari did not move below the row of JM');
  },
  'roster-swiped': async (app) => {
    // The swiped row's text slides out of the list.
    app.ignoreFinding(/clipped text "(Ari|Watch 3)/);
    await openRosterWithoutHint(app);
    await dragRow(app, { offsetX: -160 });
    await app.page.mouse.up();
    await app.advanceClock(ANIMATION_DURATION_MS);
    await app.getControl('Delete Ari').waitFor();
  },
  'roster-connection-states': async (app) => {
    await openRosterWithoutHint(app, buildAccount({ studentCount: 6, watchCount: 4 }));
    await updateWatch(app.page, WATCH_IDS.Ari, { isInRange: false });
    await app.waitForText('Not connected');
  },
  'roster-several-banners': async (app) => {
    await openRoster(app, { ...SAMPLE_ACCOUNT, assignedWatchCount: 6 });
    await disconnectNetwork(app);
    await updateBluetooth(app, { adapterState: 'PoweredOff' });
    await app.waitForText('Bluetooth is off');
  },
};
