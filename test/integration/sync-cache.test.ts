import { describe, expect, test, vi } from 'vitest';

import { listDisplayNames } from '../support/mutation-factories';
import { advanceTime, flushPromises, HOUR_MS, setUpDevices } from './support/set-up-devices';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save on this device. Keep the app open until it syncs.';

describe('launch', () => {
  test('loads the cached rows without waiting for a response', async () => {
    const { phone } = await setUpDevices();
    phone.delayResponses(10_000);

    phone.restartApp();
    await flushPromises();

    expect(phone.getState()).toMatchObject({
      loadStatus: 'loaded',
      snapshot: { classes: [{ name: 'Room 4' }] },
    });
  });

  test('fails to load offline without a cache', async () => {
    const { phone, storageKey } = await setUpDevices();
    await phone.storage.removeItem(storageKey);
    phone.disconnectNetwork();

    phone.restartApp();
    await flushPromises();

    expect(phone.getState().loadStatus).toBe('failed');
  });
});

describe('a corrupt document', () => {
  /** Queues renames of AB to Ari and of CD to Cy, corrupts the stored text, and syncs. */
  async function syncCorruptDocument(corruptText: (text: string) => string) {
    const { phone, abId, cdId, storageKey } = await setUpDevices();
    phone.disconnectNetwork();
    phone.commands.renameStudent(abId, 'Ari');
    phone.commands.renameStudent(cdId, 'Cy');
    const storedText = await phone.storage.getItem(storageKey);
    await phone.storage.setItem(storageKey, corruptText(storedText ?? ''));
    phone.restartApp();
    await phone.connectNetwork();
    return phone;
  }

  test.each<[string, (text: string) => string]>([
    ['a truncated snapshot', (text) => text.slice(0, -20)],
    ['a corrupt header', (text) => text.slice(5)],
    ['an unknown format version', (text) => text.replace('"formatVersion":1', '"formatVersion":9')],
  ])('loses no edit with %s', async (_title, corruptText) => {
    const phone = await syncCorruptDocument(corruptText);

    expect(listDisplayNames(phone.getState())).toEqual(['Ari', 'Cy']);
  });

  test('loses only the edit whose line is corrupt', async () => {
    const phone = await syncCorruptDocument((text) => text.replace('"Ari"', '"Ari'));

    expect(listDisplayNames(phone.getState())).toEqual(['AB', 'Cy']);
  });

  test('reports a lost edit', async () => {
    const phone = await syncCorruptDocument((text) => text.replace('"Ari"', '7'));

    expect(phone.toastMessages).toEqual(['Some unsent changes may be lost. Check your classes.']);
  });

  test.each(['', 'null', '[]', '<html>'])(
    'falls back to the server rows from "%s"',
    async (text) => {
      const phone = await syncCorruptDocument(() => text);

      expect(listDisplayNames(phone.getState())).toEqual(['AB', 'CD']);
    },
  );
});

describe('a failed read', () => {
  /** Stores an unsent rename of AB to Ari, then restarts online with failing reads. */
  async function setUpFailedRead() {
    const devices = await setUpDevices();
    const { phone, abId } = devices;
    phone.disconnectNetwork();
    phone.commands.renameStudent(abId, 'Ari');
    const getItem = vi.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
    phone.restartApp();
    await phone.connectNetwork();
    return { ...devices, getItem };
  }

  test('is reported once', async () => {
    const { phone } = await setUpFailedRead();

    await advanceTime(HOUR_MS);

    expect(phone.toastMessages).toEqual(['Couldn’t open the classes saved on this device.']);
  });

  test('does not stop new edits from syncing', async () => {
    const { phone, cdId, listServerRows } = await setUpFailedRead();

    phone.commands.renameStudent(cdId, 'Cy');
    await flushPromises();

    expect(listDisplayNames(await listServerRows())).toEqual(['AB', 'Cy']);
  });

  test('leaves the stored edits for a later read', async () => {
    const { phone, cdId, getItem, listServerRows } = await setUpFailedRead();
    phone.commands.renameStudent(cdId, 'Cy');
    await flushPromises();

    getItem.mockRestore();
    await phone.refreshSnapshot();

    expect(listDisplayNames(await listServerRows())).toEqual(['Ari', 'Cy']);
  });
});

describe('a failed write', () => {
  test('is reported once for each edit', async () => {
    const { phone, abId, cdId } = await setUpDevices();
    vi.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    phone.commands.renameStudent(abId, 'Ari');
    await advanceTime(HOUR_MS);
    phone.commands.renameStudent(cdId, 'Cy');
    await advanceTime(HOUR_MS);

    expect(phone.toastMessages).toEqual([WRITE_FAILURE_MESSAGE, WRITE_FAILURE_MESSAGE]);
  });

  test('is repeated while offline', async () => {
    const { phone, abId, storageKey } = await setUpDevices();
    phone.disconnectNetwork();
    vi.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    phone.commands.renameStudent(abId, 'Ari');
    await advanceTime(2000);

    expect(await phone.storage.getItem(storageKey)).toContain('"Ari"');
  });
});

test('does not store a response that arrives after dispose', async () => {
  const { phone, abId } = await setUpDevices();
  phone.delayResponses(100);
  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(50);
  const setItem = vi.spyOn(phone.storage, 'setItem');

  phone.dispose();
  await advanceTime(50);

  expect(setItem).not.toHaveBeenCalled();
});
