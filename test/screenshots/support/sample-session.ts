import type { ActivityState } from '@classroom/domain/activity-state';

import { getVisibleText } from '../../browser/support/locators';
import type { AppDriver } from './app-driver';
import { reconnectNetwork } from './device-steps';

/** The simulator's id of each student's watch in Room 4. */
export const WATCH_IDS = {
  AB: '4F2A91',
  CD: 'B71C08',
  Ari: '93D5E2',
  JM: 'C40E77',
  Kit: '1A6B3D',
  RS: '7E82F4',
  TW: '58AA13',
  Zee: 'E35C6A',
};

/** The times are mm:ss from the start of the class session. Outside its episodes, a watch is calm. */
type Episode = [watchId: string, state: ActivityState | 'outOfRange', start: string, end: string];

const { AB, CD, Ari, JM, RS, TW, Zee } = WATCH_IDS;

const EPISODES: Episode[] = [
  [AB, 'low', '06:10', '07:06'],
  [AB, 'low', '20:14', '20:30'],
  [AB, 'low', '27:05', '28:53'],
  [CD, 'low', '08:40', '11:44'],
  [CD, 'low', '20:12', '20:48'],
  [CD, 'low', '21:15', '22:55'],
  [CD, 'high', '22:55', '25:40'],
  [CD, 'low', '25:40', '27:31'],
  [CD, 'low', '37:50', '39:46'],
  [Ari, 'low', '21:56', '22:20'],
  [JM, 'low', '04:05', '05:41'],
  [JM, 'low', '20:05', '20:50'],
  [JM, 'low', '23:32', '25:10'],
  [JM, 'high', '25:10', '25:58'],
  [JM, 'low', '25:58', '27:14'],
  [RS, 'low', '08:02', '08:53'],
  [RS, 'outOfRange', '22:05', '34:00'],
  [TW, 'low', '00:30', '01:12'],
  [TW, 'high', '19:44', '19:58'],
  [TW, 'low', '19:58', '20:34'],
  [TW, 'low', '23:31', '26:02'],
  [Zee, 'low', '21:04', '21:42'],
  [Zee, 'low', '33:20', '35:07'],
];

function parseTimerMs(timer: string): number {
  const [minutes = 0, seconds = 0] = timer.split(':').map(Number);
  return (minutes * 60 + seconds) * 1000;
}

function scheduleEpisodes(app: AppDriver): Promise<void> {
  const episodes = EPISODES.map(([watchId, state, start, end]) => ({
    watchId,
    changes: state === 'outOfRange' ? { isInRange: false } : { activityState: state },
    startMs: parseTimerMs(start),
    endMs: parseTimerMs(end),
  }));
  return app.page.evaluate((pageEpisodes) => {
    const { store, updateWatch } = preview.simulator;
    for (const { id } of store.getState().watches) updateWatch(id, { activityState: 'calm' });
    for (const { watchId, changes, startMs, endMs } of pageEpisodes) {
      setTimeout(() => updateWatch(watchId, changes), startMs);
      setTimeout(() => updateWatch(watchId, { activityState: 'calm', isInRange: true }), endMs);
    }
  }, episodes);
}

/** Starts a class session on the open dashboard, and runs it until its timer shows `timer`. */
export async function runSampleSession(app: AppDriver, timer: string): Promise<void> {
  await scheduleEpisodes(app);
  await app.tapControl('Start session');
  await app.advanceClock(parseTimerMs(timer));
  // A poll's timeout can elapse on the fast clock before the real server responds.
  await reconnectNetwork(app);
  await getVisibleText(app.page, 'Offline').waitFor({ state: 'hidden' });
  await app.waitForText(timer);
}

/** Starts a class session in which each watch keeps its state, and runs it for 42 seconds. */
export async function runShortSession(app: AppDriver): Promise<void> {
  await app.tapControl('Start session');
  await app.advanceClock(42_000);
  await app.waitForText('00:42');
}
