import { API_ERRORS } from '@classroom/domain/api-error';
import type { RequestFailure } from '@classroom/domain/request-error';
import type { RejectionCode } from '@classroom/domain/sync-response';
import { parseSyncDocument } from '@classroom/mobile/src/sync/sync-document-format';
import { describe, expect, test, vi } from 'vitest';

import { listDisplayNames } from '../support/mutation-factories';
import { advanceTime, flushPromises, HOUR_MS, setUpDevices } from './support/set-up-devices';

function createRefusal(status: number): RequestFailure {
  return { kind: 'refused', status, code: 'other', message: 'Refused' };
}

describe('a 200 response', () => {
  test('replaces the mutation with the new snapshot in one storage write', async () => {
    const { phone, classId } = await setUpDevices();
    phone.commands.updateClass(classId, { name: 'Art' });
    const setItem = vi.spyOn(phone.storage, 'setItem');

    await flushPromises();

    expect(
      setItem.mock.calls.map(([, text]) => parseSyncDocument(text).syncDocument),
    ).toMatchObject([{ outbox: [], snapshot: { classes: [{ name: 'Art' }] } }]);
  });

  test.each<[RejectionCode, string]>([
    ['duplicate_name', 'Couldn’t rename AB. That name is already in use.'],
    ['row_not_found', 'Couldn’t rename AB. Deleted on another device.'],
    ['row_changed', 'Couldn’t rename AB. Changed on another device.'],
    ['class_not_found', 'Couldn’t rename AB. The class no longer exists.'],
    ['watch_not_found', 'Couldn’t rename AB. It is no longer paired.'],
    ['limit_exceeded', 'Couldn’t rename AB. The limit is 100 per class, 2000 in all.'],
  ])('explains a %s rejection', async (code, expectedMessage) => {
    const { phone, abId, listServerRows } = await setUpDevices();
    const rejections = [{ rowId: abId, code }];
    phone.sendRequest.mockResolvedValueOnce({ ...(await listServerRows()), rejections });

    phone.commands.renameStudent(abId, 'Ari');
    await flushPromises();

    expect(phone.toastMessages).toEqual([expectedMessage]);
  });

  test('reports several rejected rows in one toast', async () => {
    const { phone, tablet, classId } = await setUpDevices();
    tablet.commands.deleteClass(classId);
    await flushPromises();

    phone.commands.createStudents(classId, ['EF', 'GH', 'IJ']);
    await flushPromises();

    expect(phone.toastMessages).toEqual([
      'Couldn’t add EF and 2 others. The class no longer exists.',
    ]);
  });

  test('names a rejected student whom an earlier response removed', async () => {
    const { phone, tablet, abId, cdId } = await setUpDevices();
    tablet.commands.deleteStudent(abId);
    await flushPromises();

    phone.commands.renameStudent(cdId, 'Cy');
    phone.commands.reorderStudents([cdId, abId]);
    await flushPromises();

    expect(phone.toastMessages).toEqual(['Couldn’t move AB. Deleted on another device.']);
  });
});

describe.each<[string, RequestFailure]>([
  ['no connection', { kind: 'offline' }],
  ['a timeout', { kind: 'timeout' }],
  ['an unavailable server', { kind: 'unavailable' }],
  ['a 408 response', createRefusal(408)],
  ['a 429 response', createRefusal(429)],
])('%s', (_title, failure) => {
  test('sets the offline state', async () => {
    const { phone, abId } = await setUpDevices();
    phone.failNextRequest(failure);

    phone.commands.renameStudent(abId, 'Ari');
    await flushPromises();

    expect(phone.getState().isOffline).toBe(true);
  });

  test('leaves the mutation queued for a retry', async () => {
    const { phone, abId, listServerRows } = await setUpDevices();
    phone.failNextRequest(failure);

    phone.commands.renameStudent(abId, 'Ari');
    await advanceTime(2000);

    expect(listDisplayNames(await listServerRows())).toEqual(['Ari', 'CD']);
  });
});

describe('an invalid_token response', () => {
  async function setUpInvalidToken() {
    const devices = await setUpDevices();
    devices.phone.failNextRequest({ kind: 'refused', ...API_ERRORS.invalidToken });
    devices.phone.commands.renameStudent(devices.abId, 'Ari');
    await advanceTime(HOUR_MS);
    return devices;
  }

  test('is reported once', async () => {
    const { phone } = await setUpInvalidToken();

    expect(phone.onInvalidToken).toHaveBeenCalledOnce();
  });

  test('stops further requests', async () => {
    const { phone } = await setUpInvalidToken();

    expect(phone.listSentOperations()).toEqual(['update']);
  });

  test('leaves the mutation stored', async () => {
    const { phone, listServerRows } = await setUpInvalidToken();

    phone.restartApp();
    await flushPromises();

    expect(listDisplayNames(await listServerRows())).toEqual(['Ari', 'CD']);
  });
});

describe.each([400, 401, 403, 413])('another refusal with status %i', (status) => {
  async function setUpRefusedRename() {
    const { phone, abId, cdId } = await setUpDevices();
    phone.failNextRequest(createRefusal(status));
    phone.commands.renameStudent(abId, 'Ari');
    phone.commands.renameStudent(cdId, 'Cy');
    await flushPromises();
    return phone;
  }

  test('reverts only the refused mutation', async () => {
    const phone = await setUpRefusedRename();

    expect(listDisplayNames(phone.getState())).toEqual(['AB', 'Cy']);
  });

  test('shows a toast', async () => {
    const phone = await setUpRefusedRename();

    expect(phone.toastMessages).toEqual(['Couldn’t rename AB. The change was refused.']);
  });

  test('does not end the auth session', async () => {
    const phone = await setUpRefusedRename();

    expect(phone.onInvalidToken).not.toHaveBeenCalled();
  });
});
