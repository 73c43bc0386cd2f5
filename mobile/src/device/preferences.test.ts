import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';

import { createPreferencesController } from './preferences';

const DEFAULT_PREFERENCES = {
  alertMode: 'off',
  isPrivacyModeEnabled: false,
  hintDismissedAccountIds: [],
};

async function loadController(storage = createInMemoryStorage()) {
  const showToast = jest.fn();
  const controller = createPreferencesController({ storage, showToast });
  await controller.loadPreferences();
  return { ...controller, storage, showToast };
}

async function loadStoredText(text: string) {
  const storage = createInMemoryStorage();
  await storage.setItem('preferences', text);
  return loadController(storage);
}

test('has the defaults on a new device', async () => {
  const { store } = await loadController();

  expect(store.getState()).toEqual(DEFAULT_PREFERENCES);
});

test('restores every update after a restart', async () => {
  const { updatePreferences, storage } = await loadController();
  updatePreferences({ alertMode: 'chime' });
  updatePreferences({ isPrivacyModeEnabled: true });

  const { store } = await loadController(storage);

  expect(store.getState()).toMatchObject({ alertMode: 'chime', isPrivacyModeEnabled: true });
});

test('resets only the invalid field of a stored document', async () => {
  const { store } = await loadStoredText('{"alertMode":"siren","isPrivacyModeEnabled":true}');

  expect(store.getState()).toMatchObject({ alertMode: 'off', isPrivacyModeEnabled: true });
});

test.each(['{"alertMode":', 'null', '[]'])(
  'has the defaults for the stored text %s',
  async (text) => {
    const { store } = await loadStoredText(text);

    expect(store.getState()).toEqual(DEFAULT_PREFERENCES);
  },
);

test('reports a corrupt stored document', async () => {
  const { showToast } = await loadStoredText('{"alertMode":');

  expect(showToast).toHaveBeenCalledWith({
    kind: 'error',
    message: 'Your dashboard options were reset.',
  });
});

test('applies an update that cannot be stored', async () => {
  const { updatePreferences, storage, store } = await loadController();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  updatePreferences({ isPrivacyModeEnabled: true });
  await Promise.resolve();

  expect(store.getState().isPrivacyModeEnabled).toBe(true);
});
