import { parseJson } from '@classroom/domain/parse-json';
import { z } from 'zod';

import type { KeyValueStorage } from '../device/key-value-storage';

const storedEntriesSchema = z.array(z.object({ deviceId: z.string(), hardwareId: z.string() }));

type Entry = z.infer<typeof storedEntriesSchema>[number];

/**
 * The hardware id that this device last read from each BLE device id. Storage errors are ignored:
 * without its entry, a watch is matched by its name or identified again in pairing.
 */
export interface DeviceIdCache {
  findHardwareId: (deviceId: string) => string | null;
  saveEntry: (entry: Entry) => void;
}

async function loadEntries(storage: KeyValueStorage, storageKey: string): Promise<Entry[]> {
  const text = await storage.getItem(storageKey).catch(() => null);
  return parseJson(text ?? '', storedEntriesSchema) ?? [];
}

/** Keeps one entry per watch, so that a watch with a rotating address does not grow the list. */
function addEntry(entries: Entry[], entry: Entry): Entry[] {
  return entries
    .filter(({ deviceId }) => deviceId !== entry.deviceId)
    .filter(({ hardwareId }) => hardwareId !== entry.hardwareId)
    .concat(entry);
}

export function createDeviceIdCache(storage: KeyValueStorage, storageKey: string): DeviceIdCache {
  let entries: Entry[] = [];
  const loading = loadEntries(storage, storageKey).then((storedEntries) => {
    entries = entries.reduce(addEntry, storedEntries);
  });

  function findHardwareId(deviceId: string): string | null {
    return entries.find((entry) => entry.deviceId === deviceId)?.hardwareId ?? null;
  }

  return {
    findHardwareId,
    saveEntry: (entry) => {
      if (findHardwareId(entry.deviceId) === entry.hardwareId) return;
      entries = addEntry(entries, entry);
      loading
        .then(() => storage.setItem(storageKey, JSON.stringify(entries)))
        .catch(() => undefined);
    },
  };
}
