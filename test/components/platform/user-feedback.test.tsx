import { createChimePlayer } from '@classroom/mobile/src/platform/chime';
import { requestConfirmation } from '@classroom/mobile/src/platform/confirmation';
import { openSystemSettings } from '@classroom/mobile/src/platform/system-settings';
import { showToast } from '@classroom/mobile/src/platform/toast';
import { createVibrationPlayer } from '@classroom/mobile/src/platform/vibration';
import { acquireWakeLock } from '@classroom/mobile/src/platform/wake-lock';
import { toast } from 'burnt';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Alert, Dimensions, Linking, Platform, Vibration } from 'react-native';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake');
jest.useFakeTimers();

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('requestConfirmation', () => {
  function showAlert() {
    jest.spyOn(Alert, 'alert').mockImplementation();
    const result = requestConfirmation({
      title: 'Delete Room 4?',
      message: 'Its students are deleted too.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    const [, , buttons, options] = Alert.alert.mock.lastCall;
    return { result, options, getButton: (label) => buttons.find(({ text }) => text === label) };
  }

  test.each([
    { label: 'Delete', isConfirmed: true },
    { label: 'Cancel', isConfirmed: false },
  ])('resolves to $isConfirmed when $label is pressed', async ({ label, isConfirmed }) => {
    const { result, getButton } = showAlert();

    getButton(label).onPress();

    expect(await result).toBe(isConfirmed);
  });

  test('resolves to false when the Android back button dismisses the alert', async () => {
    const { result, options } = showAlert();

    options.onDismiss();

    expect(await result).toBe(false);
  });

  test('marks a destructive action', () => {
    expect(showAlert().getButton('Delete').style).toBe('destructive');
  });
});

describe('showToast', () => {
  test('puts the whole message in the title', () => {
    showToast({ kind: 'error', message: 'Not saved.' });

    expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Not saved.' }));
  });

  test('announces the message to VoiceOver', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    showToast({ kind: 'error', message: 'Not saved.' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved.');
  });
});

describe('openSystemSettings', () => {
  test.each([
    { page: 'bluetooth', action: 'android.settings.BLUETOOTH_SETTINGS' },
    { page: 'location', action: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  ])('opens the $page page on Android', ({ page, action }) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    openSystemSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });

  test.each([
    { os: 'android', page: 'app' },
    { os: 'ios', page: 'bluetooth' },
  ])('opens the settings of the app for the $page page on $os', ({ os, page }) => {
    jest.replaceProperty(Platform, 'OS', os);

    openSystemSettings(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('createVibrationPlayer', () => {
  test('vibrates a phone in landscape', () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 844, height: 390 });
    const vibrate = jest.spyOn(Vibration, 'vibrate');

    createVibrationPlayer()();

    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test('returns null on a tablet', () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 744, height: 1133 });

    expect(createVibrationPlayer()).toBeNull();
  });
});

describe('createChimePlayer', () => {
  function setUpChime() {
    const audioPlayer = { play: jest.fn(), seekTo: jest.fn() };
    createAudioPlayer.mockReturnValue(audioPlayer);
    const startChime = createChimePlayer();
    async function playChime() {
      startChime();
      await jest.runAllTimersAsync();
    }
    return { audioPlayer, playChime };
  }

  test('plays on every call', async () => {
    const { audioPlayer, playChime } = setUpChime();

    await playChime();
    await playChime();

    expect(audioPlayer.play).toHaveBeenCalledTimes(2);
  });

  test('rewinds a sound that has played', async () => {
    const { audioPlayer, playChime } = setUpChime();

    await playChime();
    await playChime();

    expect(audioPlayer.seekTo).toHaveBeenCalledWith(0);
  });

  test('plays in silent mode', async () => {
    await setUpChime().playChime();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });
});

describe('acquireWakeLock', () => {
  test('releases only its own lock', () => {
    const activeTags = new Set();
    activateKeepAwakeAsync.mockImplementation((tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation((tag) => activeTags.delete(tag));
    const releaseFirstLock = acquireWakeLock();
    acquireWakeLock();

    releaseFirstLock();

    expect(activeTags.size).toBe(1);
  });
});
