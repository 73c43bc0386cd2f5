import { createAuthController } from '@classroom/mobile/src/auth/auth-controller';
import type { DeviceStatus } from '@classroom/mobile/src/device/device-status';
import type { ReadonlyStore } from '@classroom/mobile/src/device/readonly-store';
import type { Services } from '@classroom/mobile/src/services/services';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { addSampleWatches } from '../sample/add-sample-watches';
import { restoreSampleAccount } from '../sample/restore-sample-account';
import { SAMPLE_CREDENTIALS } from '../sample/sample-data';
import { seedSampleAccount } from '../sample/seed-sample-account';
import { createWatchSimulator, type WatchSimulator } from '../simulator/watch-simulator';
import { createHttpBackend } from './backend';
import { createFeedback, type Feedback } from './feedback';
import { createPreviewServices, createUuid } from './preview-services';
import { createWritableDeviceStatus } from './writable-device-status';

interface PreviewState {
  /** The React key of the app, which reads the stored auth session on mount. 0 before the first. */
  launchCount: number;
  isPanelHidden: boolean;
}

/** The app's fakes and simulators, and their controls, for the panel and for browser automation. */
export interface Preview {
  store: ReadonlyStore<PreviewState>;
  /** Null when the app runs on the in-memory fakes. */
  apiUrl: string | null;
  services: Services;
  simulator: WatchSimulator;
  feedback: Feedback;
  deviceStatus: StoreApi<DeviceStatus>;
  /** Restarts the app, signed in. Another `email` gets its own copy of the sample classes. */
  signInToSampleAccount: (email?: string) => Promise<void>;
  removeAllWatches: () => void;
  hidePanel: () => void;
}

declare global {
  var preview: Preview;
}

export function createPreview(apiUrl: string | null): Preview {
  const store = createStore<PreviewState>(() => ({ launchCount: 0, isPanelHidden: false }));
  const backend = apiUrl ? createHttpBackend(apiUrl) : createInMemoryBackend({ createUuid });
  // Only the Android profile reaches every Bluetooth state of the app.
  const simulator = createWatchSimulator({ profile: 'android' });
  const feedback = createFeedback();
  const deviceStatus = createWritableDeviceStatus();
  const services = createPreviewServices({ backend, simulator, feedback, deviceStatus });

  function launchApplication(): void {
    store.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
  }

  async function signInToSampleAccount(email = SAMPLE_CREDENTIALS.email): Promise<void> {
    const credentials = { ...SAMPLE_CREDENTIALS, email };
    await seedSampleAccount({ backend: services, credentials, createUuid });
    const result = await createAuthController(services).signIn(credentials);
    if (result.status === 'failure') {
      throw new Error(`Sign-in as ${email} failed: ${JSON.stringify(result.failure)}`);
    }
    launchApplication();
  }

  async function startPreview(): Promise<void> {
    addSampleWatches(simulator);
    if (!apiUrl) await restoreSampleAccount(backend, services);
    launchApplication();
  }

  void startPreview();

  return {
    store,
    apiUrl,
    services,
    simulator,
    feedback,
    deviceStatus,
    signInToSampleAccount,
    removeAllWatches: () => {
      for (const { id } of simulator.store.getState().watches) simulator.removeWatch(id);
    },
    hidePanel: () => store.setState({ isPanelHidden: true }),
  };
}
