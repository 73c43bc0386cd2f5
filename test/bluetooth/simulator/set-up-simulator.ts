import type { ProfileName } from '@classroom/dev/src/simulator/platform-profiles';
import type { WatchSettings } from '@classroom/dev/src/simulator/simulator-state';
import { createWatchSimulator } from '@classroom/dev/src/simulator/watch-simulator';
import type {
  BleError,
  BleListener,
  CharacteristicValue,
  ScanResult,
} from '@classroom/mobile/src/bluetooth/ble-client';
import {
  ACTIVITY_CHARACTERISTIC_UUID,
  ACTIVITY_SERVICE_UUID,
} from '@classroom/mobile/src/bluetooth/watch-protocol';

import { advanceTime } from '../fake-time';

/** Returns a function that reports 'pending', 'resolved' or the rejection's error code. */
export function trackOutcome(promise: Promise<unknown>) {
  let outcome: string | number = 'pending';
  promise.then(
    () => (outcome = 'resolved'),
    (error: BleError) => (outcome = error.errorCode),
  );
  return () => outcome;
}

/** Resolves to the outcome of `promise` after `durationMs` of fake time. */
export async function getOutcome(promise: Promise<unknown>, durationMs = 1000) {
  const getCurrentOutcome = trackOutcome(promise);
  await advanceTime(durationMs);
  return getCurrentOutcome();
}

/** Records a listener's calls as values and error codes. */
function recordEvents<Value>() {
  const events: (Value | number | null)[] = [];
  const listener: BleListener<Value> = (error, value) => events.push(error?.errorCode ?? value);
  return { events, listener };
}

export async function setUpSimulator(profile: ProfileName, settings?: Partial<WatchSettings>) {
  jest.useFakeTimers();
  const simulator = createWatchSimulator({ profile });
  const { id, deviceId } = simulator.addWatch({ serial: 'SN-123456', ...settings });
  const client = simulator.getBleClient();
  await advanceTime(100);

  function startScan(options = { allowDuplicates: true }) {
    const { events, listener } = recordEvents<ScanResult>();
    void client.startDeviceScan([ACTIVITY_SERVICE_UUID], options, listener);
    return events;
  }

  const connectWatch = () => getOutcome(client.connectToDevice(deviceId));

  async function startMonitor() {
    await connectWatch();
    await getOutcome(client.discoverAllServicesAndCharacteristicsForDevice(deviceId));
    const { events, listener } = recordEvents<CharacteristicValue>();
    const subscription = client.monitorCharacteristicForDevice(
      deviceId,
      ACTIVITY_SERVICE_UUID,
      ACTIVITY_CHARACTERISTIC_UUID,
      listener,
    );
    return { events, subscription };
  }

  return { simulator, client, id, deviceId, startScan, connectWatch, startMonitor };
}
