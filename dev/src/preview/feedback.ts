import type { Confirmation } from '@classroom/mobile/src/device/confirmation';
import type { ReadonlyStore } from '@classroom/mobile/src/device/readonly-store';
import type { Toast } from '@classroom/mobile/src/device/toast';
import type { Services } from '@classroom/mobile/src/services/services';
import { createStore } from 'zustand/vanilla';

const TOAST_DURATION_MS = 4000;
const MAX_LOG_ENTRY_COUNT = 20;

interface FeedbackState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolveConfirmation: (isConfirmed: boolean) => void }) | null;
  /** Newest first. */
  logEntries: { id: number; timeMs: number; message: string }[];
}

/** Records what a phone would show, play or open, for the overlay and the panel to draw. */
export interface Feedback {
  store: ReadonlyStore<FeedbackState>;
  services: Pick<
    Services,
    | 'showToast'
    | 'requestConfirmation'
    | 'playVibration'
    | 'playChime'
    | 'acquireWakeLock'
    | 'openSystemSettings'
  >;
}

export function createFeedback(): Feedback {
  const store = createStore<FeedbackState>(() => ({
    toast: null,
    confirmation: null,
    logEntries: [],
  }));
  let toastTimer: ReturnType<typeof setTimeout> | undefined;

  function addLogEntry(message: string): void {
    const { logEntries } = store.getState();
    const entry = { id: (logEntries[0]?.id ?? 0) + 1, timeMs: Date.now(), message };
    store.setState({ logEntries: [entry, ...logEntries].slice(0, MAX_LOG_ENTRY_COUNT) });
  }

  function showToast(toast: Toast): void {
    clearTimeout(toastTimer);
    toastTimer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    store.setState({ toast });
  }

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    store.getState().confirmation?.resolveConfirmation(false);
    return new Promise((resolve) => {
      function resolveConfirmation(isConfirmed: boolean): void {
        store.setState({ confirmation: null });
        resolve(isConfirmed);
      }
      store.setState({ confirmation: { ...confirmation, resolveConfirmation } });
    });
  }

  function acquireWakeLock(): () => void {
    addLogEntry('Wake lock acquired');
    return () => addLogEntry('Wake lock released');
  }

  return {
    store,
    services: {
      showToast,
      requestConfirmation,
      acquireWakeLock,
      playVibration: () => addLogEntry('Vibration played'),
      playChime: () => addLogEntry('Chime played'),
      openSystemSettings: (page) => addLogEntry(`System settings opened: ${page}`),
    },
  };
}
