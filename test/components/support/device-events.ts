import type { ActivityState } from '@classroom/domain/activity-state';
import type { Snapshot } from '@classroom/domain/snapshot';
import type { DeviceStatus } from '@classroom/mobile/src/device/device-status';
import type { RosterCommands } from '@classroom/mobile/src/sync/roster-commands';

import type { SignedInDevice } from './render-application';
import { emitEvent } from './system-events';
import type { TestDevice } from './test-device';
import { advanceTime } from './user-actions';

const PACKET_INTERVAL_MS = 5000;

type StatesByWatchLabel = Record<string, ActivityState>;

export function setDeviceStatus(device: TestDevice, status: Partial<DeviceStatus>): Promise<void> {
  return emitEvent(() => device.deviceStatus.setState(status));
}

export function sendPackets(device: TestDevice, states: StatesByWatchLabel): Promise<void> {
  return emitEvent(() =>
    Object.entries(states).forEach(([label, state]) => device.bleManager.sendPacket(label, state)),
  );
}

/** Sends `states` now, every 5 s, and once more when `durationMs` has passed. */
export async function streamPackets(
  device: TestDevice,
  states: StatesByWatchLabel,
  durationMs: number,
): Promise<void> {
  await sendPackets(device, states);
  if (durationMs === 0) return;
  const stepMs = Math.min(durationMs, PACKET_INTERVAL_MS);
  await advanceTime(stepMs);
  await streamPackets(device, states, durationMs - stepMs);
}

/** Makes `device` sync now, as it does whenever its network returns. */
export function triggerSync(device: TestDevice): Promise<void> {
  return emitEvent(() => {
    device.deviceStatus.setState({ isOnline: false });
    device.deviceStatus.setState({ isOnline: true });
  });
}

/** Commits `edit` to the backend. `device` learns of it at its next sync. */
export function editOnOtherDevice(
  { otherDevice }: SignedInDevice,
  edit: (commands: RosterCommands) => void,
): Promise<void> {
  edit(otherDevice.commands);
  return otherDevice.refreshSnapshot();
}

export async function readBackendSnapshot(device: SignedInDevice): Promise<Snapshot> {
  const response = await device.backend.createDataStore(device.authSession.token).listRows();
  return response.snapshot;
}
