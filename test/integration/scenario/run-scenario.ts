import { setImmediate } from 'node:timers/promises';

import type { Mutation } from '@classroom/domain/mutation';
import type { Snapshot } from '@classroom/domain/snapshot';
import type { SyncResponse } from '@classroom/domain/sync-response';
import type { RosterState } from '@classroom/mobile/src/sync/roster-sync';

import { createAccount, type TestBackend } from '../support/test-backends';
import { createRequestSender, createTestDevice, type SendRequest } from '../support/test-device';
import { performEdit } from './perform-edit';
import type { EventName, ScenarioStep } from './scenario-steps';
import { createSimulatedConnection } from './simulated-connection';

export interface ScenarioResult {
  /** Every request that reached the server, in order of arrival. */
  serverLog: { mutation: Mutation | null; response: SyncResponse }[];
  serverSnapshot: Snapshot;
  devices: { finalState: RosterState; shownSnapshots: Snapshot[]; queuedMutationIds: string[] }[];
}

function createScenarioDevice(
  deviceIndex: number,
  {
    accountId,
    sendToServer,
    getNowMs,
  }: { accountId: string; sendToServer: SendRequest; getNowMs: () => number },
) {
  const { sendRequest, deliverAllRequests, ...networkEvents } =
    createSimulatedConnection(sendToServer);
  const shownSnapshots: Snapshot[] = [];
  const queuedMutationIds: string[] = [];
  let clockSkewMs = 0;
  let uuidCount = 0;

  // Steps select rows by id order, so the ids must be the same in each run of a seed.
  const getLastUuid = () =>
    `0000000${deviceIndex}-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
  const device = createTestDevice({
    accountId,
    sendRequest,
    getDeviceTimeMs: () => getNowMs() + clockSkewMs,
    createUuid() {
      uuidCount += 1;
      return getLastUuid();
    },
  });

  async function syncDevice() {
    device.deviceStatus.setState({ isOnline: true });
    void device.refreshSnapshot();
    await deliverAllRequests();
  }

  const events: Record<EventName, (step: ScenarioStep) => unknown> = {
    ...networkEvents,
    syncDevice,
    restartApp() {
      networkEvents.delayRequest();
      device.restartApp();
    },
    toggleNetwork: () => device.deviceStatus.setState(({ isOnline }) => ({ isOnline: !isOnline })),
    setClockSkew(step) {
      clockSkewMs = step.clockSkewMs;
    },
  };

  async function performStep(step: ScenarioStep) {
    const { snapshot, pendingMutationCount } = device.getState();
    if ('edit' in step) {
      performEdit(device.commands, snapshot, step);
      // A command requests its row ids first and its mutationId last.
      const isQueued = device.getState().pendingMutationCount > pendingMutationCount;
      if (isQueued) queuedMutationIds.push(getLastUuid());
    } else {
      await events[step.event](step);
    }
    await setImmediate();
    shownSnapshots.push(device.getState().snapshot);
  }

  const getResult = () => ({ finalState: device.getState(), shownSnapshots, queuedMutationIds });
  return { performStep, syncDevice, getResult, dispose: device.dispose };
}

const FIRST_DEVICE = { deviceIndex: 0, rowIndex: 0, valueIndex: 0, clockSkewMs: 0 };
const SETUP_STEPS: ScenarioStep[] = [
  { ...FIRST_DEVICE, edit: 'createClass' },
  { ...FIRST_DEVICE, edit: 'createStudents' },
  { ...FIRST_DEVICE, edit: 'createWatch' },
  { ...FIRST_DEVICE, event: 'syncDevice' },
  { ...FIRST_DEVICE, event: 'syncDevice', deviceIndex: 1 },
];

/** Runs `steps` on three devices of a new account, then lets each sync without further faults. */
export async function runScenario(
  backend: TestBackend,
  steps: ScenarioStep[],
): Promise<ScenarioResult> {
  await backend.resetRateLimits();
  const { account, dataStore } = await createAccount(backend);
  const serverLog: ScenarioResult['serverLog'] = [];
  const sendToServer: SendRequest = async (mutation) => {
    const response = await createRequestSender(dataStore)(mutation);
    serverLog.push({ mutation, response });
    return response;
  };
  const options = { accountId: account.id, sendToServer, getNowMs: backend.getNowMs };
  const devices = [0, 1, 2].map((deviceIndex) => createScenarioDevice(deviceIndex, options));

  try {
    for (const step of [...SETUP_STEPS, ...steps]) {
      await devices[step.deviceIndex]?.performStep(step);
    }
    // The first round sends every outbox, and the second distributes the result.
    for (const device of [...devices, ...devices]) await device.syncDevice();
    const { snapshot: serverSnapshot } = await sendToServer(null);
    return { serverLog, serverSnapshot, devices: devices.map((device) => device.getResult()) };
  } finally {
    for (const device of devices) device.dispose();
  }
}
