import { STUDENT_IDS } from './day-events';
import { runSchoolDay } from './run-school-day';

describe.each([
  { profile: 'ios', seed: 100 },
  { profile: 'android', seed: 200 },
] as const)('a 7-hour day with 12 watches on $profile (seed $seed)', ({ profile, seed }) => {
  let day: Awaited<ReturnType<typeof runSchoolDay>>;

  beforeAll(async () => {
    day = await runSchoolDay(profile, seed);
  });

  // Eight watches that never fail would send 100,800.
  test('receives more than 80,000 valid packets', () => {
    expect(day.model.packetCounts.accepted).toBeGreaterThan(80_000);
  });

  test('never uses more than 8 slots', () => {
    expect(day.classroom.simulator.getStatistics().peakSlotCount).toBe(8);
  });

  test('never colors a card with a reading older than 15 s', () => {
    expect(day.cards.maxColoredAgeMs).toBe(15_000);
  });

  test('never shows a reading under the wrong student', () => {
    expect([...day.cards.misattributedCards]).toEqual([]);
  });

  test('leaves no rejection unhandled', () => {
    expect(day.unhandledRejections).toEqual([]);
  });

  test('ends each hour with the initial resource counts', () => {
    expect(day.hourlyResources).toEqual(Array(7).fill(day.initialResources));
  });

  test('has the totals of the reference model', () => {
    const fidgetMsByStudentId = new Map(
      STUDENT_IDS.map((id) => [id, day.classroom.getFidgetMs(id)]),
    );

    expect(fidgetMsByStudentId).toEqual(day.model.fidgetMsByStudentId);
  });
});
