import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from './key-value-storage';
import type { ReadonlyStore } from './readonly-store';
import type { Toast } from './toast';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  alertMode: z.enum(['off', 'vibrate', 'chime']).catch('off'),
  isPrivacyModeEnabled: z.boolean().catch(false),
  /** The accounts that have dismissed the roster's hint about initials. */
  hintDismissedAccountIds: z.array(z.string()).catch([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** The settings that belong to the device rather than to an account. */
export interface PreferencesController {
  store: ReadonlyStore<Preferences>;
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function createPreferencesController({
  storage,
  showToast,
}: {
  storage: KeyValueStorage;
  showToast: (toast: Toast) => void;
}): PreferencesController {
  const store = createStore<Preferences>(() => preferencesSchema.parse({}));

  async function loadPreferences(): Promise<void> {
    try {
      const json = await storage.getItem(STORAGE_KEY);
      store.setState(preferencesSchema.parse(JSON.parse(json ?? '{}')));
    } catch {
      showToast({ kind: 'error', message: 'Your dashboard options were reset.' });
    }
  }

  function updatePreferences(changes: Partial<Preferences>): void {
    store.setState(changes);
    storage.setItem(STORAGE_KEY, JSON.stringify(store.getState())).catch(() => {
      showToast({ kind: 'error', message: 'Couldn’t save this setting.' });
    });
  }

  return { store, loadPreferences, updatePreferences };
}
