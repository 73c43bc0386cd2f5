import { runInThisContext } from 'node:vm';

import type { ProfileName } from '@classroom/dev/src/simulator/platform-profiles';

import { advanceTime } from '../fake-time';
import { type Classroom, repeatWatch, setUpClassroom } from '../set-up-classroom';
import { generateDayEvents, HEALTHY_WATCH, WATCH_IDS } from './day-events';
import { createReferenceModel } from './reference-model';

const HOUR_MS = 3_600_000;
const HOUR_COUNT = 7;
const RECOVERY_DURATION_MS = 60_000;
const MAX_EVENTS_PER_HOUR = 500;

// Jest gives a test file a copy of `process` that receives no events.
const nodeProcess: NodeJS.Process = runInThisContext('process');

/** Compares the colored cards with `model` whenever a link or the roster changes. */
function observeCards(classroom: Classroom, model: ReturnType<typeof createReferenceModel>) {
  const observations = { maxColoredAgeMs: 0, misattributedCards: new Set<string>() };
  let oldestColoredAtMs = Infinity;
  let { students } = classroom.roster.store.getState().snapshot;

  function inspectCards() {
    // The cards of the previous inspection were shown until the previous millisecond.
    const ageMs = performance.now() - 1 - oldestColoredAtMs;
    observations.maxColoredAgeMs = Math.max(observations.maxColoredAgeMs, ageMs);
    oldestColoredAtMs = Infinity;
    for (const { id, watchId } of students) {
      if (watchId === null || !classroom.isLive(watchId)) continue;
      const { activityState, lastSeenAtMs } = classroom.getLink(watchId);
      const reading = model.lastReadingsByStudentId.get(id);
      if (reading?.state !== activityState || reading.receivedAtMs !== lastSeenAtMs) {
        observations.misattributedCards.add(`${id}: ${watchId} at ${lastSeenAtMs} ms`);
      } else if (reading.receivedAtMs < oldestColoredAtMs) {
        oldestColoredAtMs = reading.receivedAtMs;
      }
    }
  }

  classroom.watchMonitor.store.subscribe(inspectCards);
  // This listener runs after the app's own, as a render does.
  classroom.roster.store.subscribe(({ snapshot }) => {
    students = snapshot.students;
    inspectCards();
  });
  return observations;
}

/** Runs random events until shortly before `endMs`, then lets every watch recover. */
async function runHour(classroom: Classroom, seed: number, endMs: number) {
  for (const { runEvent, parameters, delayMs } of generateDayEvents(seed, MAX_EVENTS_PER_HOUR)) {
    if (performance.now() >= endMs - RECOVERY_DURATION_MS) break;
    await runEvent(classroom, parameters);
    await advanceTime(delayMs);
  }
  for (const watchId of WATCH_IDS) classroom.simulator.updateWatch(watchId, HEALTHY_WATCH);
  await advanceTime(RECOVERY_DURATION_MS);
}

export async function runSchoolDay(profile: ProfileName, seed: number) {
  const classroom = setUpClassroom(profile, repeatWatch(12), { advertisingIntervalMs: 500 });
  const model = createReferenceModel(classroom);
  const cards = observeCards(classroom, model);
  const hourlyResources = [];
  const unhandledRejections: unknown[] = [];
  const handleRejection = (reason: unknown) => unhandledRejections.push(reason);

  nodeProcess.on('unhandledRejection', handleRejection);
  classroom.openDashboard();
  classroom.classMonitor.startClassSession('class-a');
  await advanceTime(RECOVERY_DURATION_MS);
  const initialResources = classroom.countResources();
  for (let hour = 1; hour <= HOUR_COUNT; hour++) {
    await runHour(classroom, seed + hour, hour * HOUR_MS);
    hourlyResources.push(classroom.countResources());
  }
  nodeProcess.off('unhandledRejection', handleRejection);

  return { classroom, model, cards, initialResources, hourlyResources, unhandledRejections };
}
