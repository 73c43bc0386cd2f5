import { advanceTime, advanceUntil } from './fake-time';
import { type Classroom, setUpClassroom } from './set-up-classroom';

/** Sets up a classroom in which pairing, opened without a class, has scanned for 1 s. */
export async function setUpPairing(...setup: Parameters<typeof setUpClassroom>) {
  const classroom = setUpClassroom(...setup);
  classroom.pairing.startScan();
  await advanceTime(1000);
  return classroom;
}

export async function identifyWatch({ pairing, getDeviceId }: Classroom, watchId: string) {
  let isSettled = false;
  const result = pairing.identifyWatch(getDeviceId(watchId)).finally(() => (isSettled = true));
  await advanceUntil(() => isSettled);
  return result;
}

/** Identifies and registers a watch, as the pairing screen does. */
export async function pairWatch(classroom: Classroom, watchId: string) {
  const result = await identifyWatch(classroom, watchId);
  if (result.status === 'failed') throw new Error(`identifyWatch failed for ${watchId}`);
  classroom.roster.registerWatch(watchId, result.hardwareId);
}
