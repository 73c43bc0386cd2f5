import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { findLostEdits } from './scenario/find-lost-edits';
import { findDivergedStates, findRestoredRowIds, findSharedWatchIds } from './scenario/invariants';
import { runScenario } from './scenario/run-scenario';
import { scenarioArbitrary } from './scenario/scenario-steps';
import { startFakeBackend, startRealBackend, type TestBackend } from './support/test-backends';

const seed = Number(process.env.SYNC_SEED ?? 1);

describe.each([
  {
    backendName: 'the in-memory fake',
    startBackend: startFakeBackend,
    runCount: Number(process.env.SYNC_FAKE_RUN_COUNT ?? 100),
  },
  {
    backendName: 'PostgreSQL',
    startBackend: startRealBackend,
    runCount: Number(process.env.SYNC_POSTGRES_RUN_COUNT ?? 3),
  },
])('three devices on $backendName', ({ startBackend, runCount }) => {
  const timeoutMs = 60_000 + runCount * 5000;
  let backend: TestBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());

  test.each([
    ['all devices converge', findDivergedStates],
    ['no accepted edit is lost', findLostEdits],
    ['no deleted class or student returns', findRestoredRowIds],
    ['no watch has two students', findSharedWatchIds],
  ])(
    '%s',
    async (_title, findViolations) => {
      const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
        expect(findViolations(await runScenario(backend, steps))).toEqual([]);
      });

      await fc.assert(property, { seed, numRuns: runCount });
    },
    timeoutMs,
  );
});
