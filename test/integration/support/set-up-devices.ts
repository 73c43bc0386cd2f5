import { randomUUID } from 'node:crypto';

import { createInMemoryBackend } from '@classroom/dev/src/fakes/in-memory-backend';
import { RequestError, type RequestFailure } from '@classroom/domain/request-error';
import { getAccountStorageKeys } from '@classroom/mobile/src/device/storage-keys';
import { onTestFinished, vi } from 'vitest';

import { createRequestSender, createTestDevice, type SendRequest } from './test-device';

export const HOUR_MS = 3_600_000;
export const WATCH = { hardwareId: 'SN-A1B2C3', shortId: 'A1B2C3', label: 'Watch 1' };

export async function advanceTime(durationMs: number) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

export async function flushPromises() {
  await advanceTime(0);
}

function createControlledDevice(accountId: string, sendToBackend: SendRequest) {
  const sendRequest = vi.fn(sendToBackend);
  const onInvalidToken = vi.fn();
  const clock = { skewMs: 0 };
  const getDeviceTimeMs = () => Date.now() + clock.skewMs;
  const device = createTestDevice({ accountId, sendRequest, onInvalidToken, getDeviceTimeMs });
  onTestFinished(device.dispose);

  return Object.assign(device, {
    sendRequest,
    onInvalidToken,
    clock,
    disconnectNetwork: () => device.deviceStatus.setState({ isOnline: false }),
    async connectNetwork() {
      device.deviceStatus.setState({ isOnline: true });
      await flushPromises();
    },
    failNextRequest(failure: RequestFailure) {
      sendRequest.mockRejectedValueOnce(new RequestError(failure));
    },
    dropNextResponse() {
      sendRequest.mockImplementationOnce(async (mutation) => {
        await sendToBackend(mutation);
        throw new RequestError({ kind: 'timeout' });
      });
    },
    delayResponses(delayMs: number) {
      sendRequest.mockImplementation(async (mutation) => {
        const response = await sendToBackend(mutation);
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        return response;
      });
    },
    listSentOperations: () =>
      sendRequest.mock.calls.map(([mutation]) => mutation?.operation ?? 'list'),
  });
}

/**
 * Starts two devices of one account on the in-memory backend, with fake timers at
 * 2027-01-04T09:00Z. Both have synced "Room 4" with the students AB and CD.
 */
export async function setUpDevices() {
  vi.useFakeTimers({ now: Date.parse('2027-01-04T08:59:59Z') });
  const backend = createInMemoryBackend({ createUuid: randomUUID });
  const credentials = { email: 'teacher@school.example', password: 'correct horse' };
  const { token, account } = await backend.authService.signUp(credentials);
  const sendToBackend = createRequestSender(backend.createDataStore(token));
  // As over HTTP, each response consists of new objects.
  const sendRequest: SendRequest = async (mutation) =>
    structuredClone(await sendToBackend(mutation));

  const phone = createControlledDevice(account.id, sendRequest);
  const tablet = createControlledDevice(account.id, sendRequest);
  const classId = phone.commands.createClass({ name: 'Room 4', color: 'blue' });
  const [abId = '', cdId = ''] = phone.commands.createStudents(classId, ['AB', 'CD']);
  await advanceTime(1000);
  for (const device of [phone, tablet]) {
    await device.refreshSnapshot();
    device.sendRequest.mockClear();
  }

  const storageKey = getAccountStorageKeys(account.id).roster;
  return {
    phone,
    tablet,
    classId,
    abId,
    cdId,
    storageKey,
    listServerRows: () => sendRequest(null),
  };
}
