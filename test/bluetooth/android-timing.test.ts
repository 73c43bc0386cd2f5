import { advanceTime, advanceUntil } from './fake-time';
import { repeatWatch, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

// Durations are simulated time on fake timers, so they are the same on every machine.

async function measureTimeUntilEightLive(absentIndexes: number[]) {
  const watches = repeatWatch(12).map((_, index) => ({
    isInRange: !absentIndexes.includes(index),
  }));
  const classroom = setUpClassroom('android', watches);
  classroom.openDashboard();
  return advanceUntil(() => classroom.listLiveWatchIds().length === 8);
}

test.each([{ absentIndexes: [0, 1, 2, 3] }, { absentIndexes: [1, 4, 7, 10] }])(
  'takes at most 1.1 times as long with the watches at $absentIndexes absent',
  async ({ absentIndexes }) => {
    const baselineMs = await measureTimeUntilEightLive([]);

    const elapsedMs = await measureTimeUntilEightLive(absentIndexes);

    expect(elapsedMs / baselineMs).toBeLessThanOrEqual(1.1);
  },
);

test.each([1000, 5050, 29_120, 45_240, 239_900, 660_000])(
  'shows a watch live within 3 s of its return after %d ms out of range',
  async (absenceMs) => {
    const watches = [...repeatWatch(4, { isInRange: false }), ...repeatWatch(8)];
    const { simulator, isLive } = await setUpOpenDashboard('android', watches);
    simulator.updateWatch('w12', { isInRange: false });
    await advanceTime(absenceMs);

    simulator.updateWatch('w12', { isInRange: true });
    const elapsedMs = await advanceUntil(() => isLive('w12'));

    expect(elapsedMs).toBeLessThanOrEqual(3000);
  },
);
