import { ACTIVITY_STATES } from '@classroom/domain/activity-state';
import fc from 'fast-check';

import { advanceTime } from '../fake-time';
import type { Classroom } from '../set-up-classroom';

export const WATCH_IDS = Array.from({ length: 12 }, (_, index) => `w${index + 1}`);
export const STUDENT_IDS = WATCH_IDS.map((watchId) => watchId.replace('w', 's'));
export const HEALTHY_WATCH = {
  isInRange: true,
  isSilent: false,
  connectFailureCount: 0,
  fault: null,
};

const parametersArbitrary = fc.record({
  watchId: fc.constantFrom(...WATCH_IDS),
  studentId: fc.constantFrom(...STUDENT_IDS),
  activityState: fc.constantFrom(...ACTIVITY_STATES),
  // Small byte values make valid packets, unknown states and repeated sequence numbers all likely.
  packet: fc.option(fc.array(fc.nat(4), { maxLength: 5 })),
  impairment: fc.constantFrom(
    { isInRange: false },
    { isSilent: true },
    { connectFailureCount: 2 },
    { fault: 'connectHangs' },
    { fault: 'discoveryHangs' },
    { fault: 'dropsBeforeDiscovery' },
    { fault: 'serialReadFails' },
  ),
  hasPowerOffEvents: fc.boolean(),
  durationMs: fc.nat(45_000),
});

type EventParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type RunEvent = (classroom: Classroom, parameters: EventParameters) => void | Promise<void>;

const changeState: RunEvent = ({ simulator }, { watchId, activityState }) =>
  simulator.updateWatch(watchId, { activityState });

const dropConnection: RunEvent = ({ simulator }, { watchId }) => simulator.dropConnection(watchId);

const rebootWatch: RunEvent = ({ simulator }, { watchId }) => simulator.rebootWatch(watchId);

const impairWatch: RunEvent = ({ simulator }, { watchId, impairment }) =>
  simulator.updateWatch(watchId, impairment);

const restoreWatch: RunEvent = ({ simulator }, { watchId }) =>
  simulator.updateWatch(watchId, HEALTHY_WATCH);

const sendRawPacketTwice: RunEvent = async ({ simulator }, { watchId, packet }) => {
  simulator.sendPacket(watchId, packet);
  await advanceTime(100);
  simulator.sendPacket(watchId, packet);
};

const toggleBluetooth: RunEvent = async ({ simulator }, { hasPowerOffEvents, durationMs }) => {
  simulator.updateDevice({ adapterState: 'PoweredOff', hasPowerOffEvents });
  await advanceTime(durationMs);
  simulator.updateDevice({ adapterState: 'PoweredOn' });
};

const toggleForeground: RunEvent = async ({ deviceStatus }, { durationMs }) => {
  deviceStatus.setState({ isForeground: false });
  await advanceTime(durationMs);
  deviceStatus.setState({ isForeground: true });
};

const swapWatches: RunEvent = ({ roster }, { studentId, watchId }) => {
  const { students } = roster.store.getState().snapshot;
  const otherStudent = students.find((student) => student.watchId === watchId);
  const otherWatchId = students.find(({ id }) => id === studentId)?.watchId ?? null;
  roster.assignWatch(studentId, watchId);
  if (otherStudent) roster.assignWatch(otherStudent.id, otherWatchId);
};

const runEventArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(changeState, restoreWatch) },
  {
    weight: 8,
    arbitrary: fc.constantFrom(
      dropConnection,
      rebootWatch,
      impairWatch,
      sendRawPacketTwice,
      swapWatches,
    ),
  },
  { weight: 1, arbitrary: fc.constantFrom(toggleBluetooth, toggleForeground) },
);

/** Half of the delays are short, so that events also interrupt attempts in progress. */
const delayArbitrary = fc.oneof(fc.nat(1500), fc.nat(40_000));

export function generateDayEvents(seed: number, eventCount: number) {
  const eventArbitrary = fc.record({
    runEvent: runEventArbitrary,
    parameters: parametersArbitrary,
    delayMs: delayArbitrary,
  });
  return fc.sample(eventArbitrary, { seed, numRuns: eventCount, unbiased: true });
}
